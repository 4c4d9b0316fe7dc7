import { useNavigation } from '@react-navigation/native';
import type { AuditEntry } from '@workforce/domain/audit/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/layout/Row';
import { useAppTheme } from '../../ui/theme';
import { useCompany } from '../companies/companyContext';
import { ActionIcon } from './ActionIcon';
import { useEntrySummary } from './useEntrySummary';
import { useRecordFormatter } from './useRecordFormatter';

const PREVIEW_FIELD_COUNT = 2;

export function EntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const { formatNumber, formatTime } = useFormatter();
  const { formatName, formatFields } = useRecordFormatter();
  const summary = useEntrySummary(entry);
  const { entity, action, record, recordCount } = entry;
  const fields = formatFields(entry, record);

  function formatTitle(): string {
    const name = formatName(entity, record.values);
    if (!name)
      return t('audit.recordCount', { count: recordCount, recordCount: formatNumber(recordCount) });
    return recordCount === 1
      ? name
      : t('audit.nameAndMore', { name, otherCount: formatNumber(recordCount - 1) });
  }

  return (
    <Row
      leading={<ActionIcon action={action} />}
      title={formatTitle()}
      subtitle={`${formatTime(entry.at, timeZone)} · ${summary}`}
      onPress={() => navigation.navigate('AuditEntry', { entry })}
    >
      {fields.slice(0, PREVIEW_FIELD_COUNT).map(({ field, label, oldValue, value }) => (
        <AppText key={field} variant="secondary" numberOfLines={2}>
          {label}: {oldValue && `${oldValue} → `}
          <AppText variant="secondary" style={{ color: colors.onSurface, fontWeight: '600' }}>
            {value}
          </AppText>
        </AppText>
      ))}
      {action === 'update' && fields.length > PREVIEW_FIELD_COUNT && (
        <AppText variant="caption">
          {t('audit.moreChanges', { count: fields.length - PREVIEW_FIELD_COUNT })}
        </AppText>
      )}
    </Row>
  );
}
