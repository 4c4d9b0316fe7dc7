import { useNavigation } from '@react-navigation/native';
import type { MissingComplementCounts } from '@workforce/domain/compliance/complements/schemas';
import { directionSchema, type InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { StatusChip } from '../../../ui/StatusChip';

function getUrgentDirection(counts: MissingComplementCounts): InvoiceDirection {
  const directions = directionSchema.options;
  return (
    directions.find((direction) => counts[direction].overdueCount > 0) ??
    directions.find((direction) => counts[direction].count > 0) ??
    'issued'
  );
}

function CountSummary({ counts }: { counts: MissingComplementCounts }): ReactNode {
  const { t } = useTranslation();
  const overdueCount = counts.issued.overdueCount + counts.received.overdueCount;
  const summary = directionSchema.options
    .filter((direction) => counts[direction].count > 0)
    .map((direction) => t(`compliance.complements.counts.${direction}`, counts[direction]))
    .join(' · ');
  return (
    <>
      <AppText variant="secondary">{summary || t('compliance.complements.none')}</AppText>
      {overdueCount > 0 && (
        <StatusChip
          tone="critical"
          icon="alert-circle-outline"
          label={t('compliance.complements.overdueCount', { count: overdueCount })}
        />
      )}
    </>
  );
}

/** `counts` is undefined while it loads. */
export function MissingComplementsRow({ counts }: { counts?: MissingComplementCounts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const direction = counts ? getUrgentDirection(counts) : 'issued';
  return (
    <Row
      icon="file-clock-outline"
      title={t('compliance.complements.title')}
      onPress={() => navigation.navigate('MissingComplements', { direction })}
    >
      {counts && <CountSummary counts={counts} />}
    </Row>
  );
}
