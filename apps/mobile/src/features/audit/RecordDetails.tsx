import type { AuditEntry, AuditRecord } from '@workforce/domain/audit/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../ui/AppText';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { spacing } from '../../ui/theme';
import { useRecordFormatter } from './useRecordFormatter';

function ValueLine({ label, ...textProps }: AppTextProps & { label: string }): ReactNode {
  return (
    <View accessible style={styles.valueLine}>
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable style={styles.value} {...textProps} />
    </View>
  );
}

interface RecordDetailsProps {
  entry: AuditEntry;
  record: AuditRecord;
}

/** One record's name, and every value that `entry` wrote or deleted in it. */
export function RecordDetails({ entry, record }: RecordDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatFields } = useRecordFormatter();
  const fields = formatFields(entry, record);

  return (
    <Section>
      <View style={styles.heading}>
        <AppText role="heading" variant="strong">
          {formatName(entry.entity, record.values) || t('audit.deletedRecord')}
        </AppText>
        {entry.action === 'update' && fields.length === 0 && (
          <AppText variant="secondary">{t('audit.onlyCalculatedValues')}</AppText>
        )}
      </View>
      {fields.map(({ field, label, oldValue, value }) =>
        oldValue ? (
          <Row key={field} title={label}>
            <ValueLine label={t('audit.before')} tone="neutral">
              {oldValue}
            </ValueLine>
            <ValueLine label={t('audit.after')} variant="strong">
              {value}
            </ValueLine>
          </Row>
        ) : (
          <Row key={field} title={label} value={value} />
        ),
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  valueLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
