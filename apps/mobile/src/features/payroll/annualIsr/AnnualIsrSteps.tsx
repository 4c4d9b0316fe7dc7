import { Decimal, negateAmount, serializeMoney } from '@workforce/domain/money';
import type { AnnualIsr } from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { Section } from '../../../ui/layout/Section';

interface StepProps {
  title: string;
  footnote?: string;
  /** Those with a zero amount are left out. */
  terms: [label: string, amount: string][];
  total: [label: string, amount: string];
}

function Step({ title, footnote, terms, total }: StepProps): ReactNode {
  const visibleTerms = terms.filter(([, amount]) => Number(amount) !== 0);
  return (
    <Section title={title} footnote={footnote}>
      <AmountGroup>
        {visibleTerms.map(([label, amount]) => (
          <AmountLine key={label} variant="secondary" label={label} amount={amount} />
        ))}
        <AmountLine variant="strong" label={total[0]} amount={total[1]} />
      </AmountGroup>
    </Section>
  );
}

function TaxStep({ row }: { row: AnnualIsr }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (!row.bracket) return null;

  const { lowerLimit, fixedFee, percent } = row.bracket;
  const excess = formatMoney(serializeMoney(Decimal.sub(row.taxableIncome, lowerLimit)));
  const marginalTax = serializeMoney(Decimal.sub(row.tableTax, fixedFee));
  return (
    <Step
      title={t('annualIsr.tax')}
      footnote={t('annualIsr.lowerLimit', { amount: formatMoney(lowerLimit) })}
      terms={[
        [t('annualIsr.fixedFee'), fixedFee],
        [t('annualIsr.marginalTax', { percent, excess }), marginalTax],
        [
          t('annualIsr.severanceTax', { amount: formatMoney(row.separateSeverance) }),
          row.severanceTax,
        ],
      ]}
      total={[t('annualIsr.annualTax'), row.annualTax]}
    />
  );
}

/** How the balance was reached. A skipped employee has no tax and no balance. */
export function AnnualIsrSteps({ row }: { row: AnnualIsr }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Step
        title={t('annualIsr.income')}
        terms={[
          [t('annualIsr.openingTaxable'), row.openingTaxable],
          [t('annualIsr.lineTaxable'), row.lineTaxable],
          [t('annualIsr.accumulatedSeverance'), row.accumulatedSeverance],
        ]}
        total={[t('annualIsr.taxableIncome'), row.taxableIncome]}
      />
      {row.result !== 'skipped' && (
        <>
          <TaxStep row={row} />
          <Step
            title={t('annualIsr.balance')}
            terms={[
              [t('annualIsr.annualTax'), row.annualTax],
              [t('annualIsr.subsidy'), negateAmount(row.subsidy)],
              [t('annualIsr.withheldIsr'), negateAmount(row.withheldIsr)],
            ]}
            total={[t(`annualIsr.results.${row.result}`), row.balance]}
          />
        </>
      )}
      {Number(row.appliedAmount) !== 0 && (
        <Step
          title={t('annualIsr.application')}
          terms={[
            [t('annualIsr.appliedAmount'), row.appliedAmount],
            [t('annualIsr.paidAmount'), row.paidAmount],
          ]}
          total={[t('annualIsr.pendingAmount'), row.pendingAmount]}
        />
      )}
    </>
  );
}
