import type {
  AnnualIsrResult,
  AnnualIsrSummary,
} from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';

interface AnnualIsrTotalsProps {
  summary: AnnualIsrSummary;
  /** Makes each total open the employees that it is the sum of. */
  onSelect?: (result: AnnualIsrResult) => void;
}

export function AnnualIsrTotals({ summary, onSelect }: AnnualIsrTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { counts, pendingCount, appliedCount, provisionalCount } = summary;

  return (
    <>
      <Section>
        {(['due', 'credit', 'skipped'] as const).map((result) => (
          <Row
            key={result}
            title={t('annualIsr.resultCount', {
              result: t(`annualIsr.results.${result}`),
              employeeCount: formatNumber(counts[result]),
            })}
            value={result === 'skipped' ? undefined : formatMoney(summary[`${result}Total`])}
            onPress={onSelect && (() => onSelect(result))}
          />
        ))}
      </Section>
      {provisionalCount > 0 && (
        <Notice tone="warning" message={t('annualIsr.provisional', { count: provisionalCount })} />
      )}
      {appliedCount > 0 &&
        (pendingCount > 0 ? (
          <Notice tone="warning" message={t('annualIsr.changed', { count: pendingCount })} />
        ) : (
          <Notice tone="success" message={t('annualIsr.applied')} />
        ))}
    </>
  );
}
