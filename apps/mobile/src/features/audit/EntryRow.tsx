import { useNavigation } from '@react-navigation/native';
import type { AuditEntry } from '@workforce/domain/audit/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { spacing, useAppTheme } from '../../ui/theme';
import { useCompany } from '../companies/companyContext';
import { ActionIcon } from './ActionIcon';
import { useEntrySummary } from './useEntrySummary';
import { useRecordFormatter } from './useRecordFormatter';

const PREVIEW_FIELD_COUNT = 2;

/** The first fields of the entry's first record. */
function RecordPreview({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const { formatName, formatFields } = useRecordFormatter();
  const { entity, action, record, recordCount } = entry;
  const fields = formatFields(entry, record);

  return (
    <View style={styles.fill}>
      <AppText numberOfLines={2}>
        {formatName(entity, record.values) || t('audit.deletedRecord')}
      </AppText>
      {fields.slice(0, PREVIEW_FIELD_COUNT).map(({ field, label, oldValue, value }) => (
        <AppText key={field} variant="secondary" numberOfLines={2}>
          {label}: {oldValue && `${oldValue} → `}
          <AppText variant="secondary" style={[styles.value, { color: colors.onSurface }]}>
            {value}
          </AppText>
        </AppText>
      ))}
      {action === 'update' && fields.length > PREVIEW_FIELD_COUNT && (
        <AppText variant="secondary">
          {t('audit.moreChanges', { count: fields.length - PREVIEW_FIELD_COUNT })}
        </AppText>
      )}
      {recordCount > 1 && (
        <AppText variant="secondary" tone="info" style={styles.value}>
          {t('audit.moreRecords', { otherCount: formatNumber(recordCount - 1) })}
        </AppText>
      )}
    </View>
  );
}

export function EntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const { formatTime } = useFormatter();
  const summary = useEntrySummary(entry);

  return (
    <TouchableRipple role="button" onPress={() => navigation.navigate('AuditEntry', { entry })}>
      <View style={styles.row}>
        <View style={styles.line}>
          <ActionIcon action={entry.action} />
          <AppText variant="caption" style={styles.fill}>
            {summary}
          </AppText>
          <AppText variant="caption">{formatTime(entry.at, timeZone)}</AppText>
        </View>
        <View style={styles.line}>
          <RecordPreview entry={entry} />
          <Icon source="chevron-right" size={20} color={colors.outline} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  value: { fontWeight: '600' },
});
