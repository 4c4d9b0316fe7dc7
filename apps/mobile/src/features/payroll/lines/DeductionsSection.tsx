import { listDeductionParts, sumDeductions } from '@workforce/domain/payroll/deductionParts';
import { deductionNames, type PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { Section } from '../../../ui/layout/Section';
import { LineChip } from './LineChip';

export function DeductionsSection({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('payroll.lines.deductions')}
      footnote={line.breakdown.isMinimumWage ? t('payroll.lines.minimumWageExemption') : undefined}
    >
      {deductionNames.map((deduction) => (
        <AmountGroup key={deduction}>
          <AmountLine label={t(`payroll.lines.amounts.${deduction}`)} amount={line[deduction]} />
          {listDeductionParts(line, deduction).map(({ name, amount }) => (
            <AmountLine
              key={name}
              variant="secondary"
              label={t(`payroll.lines.parts.${name}`)}
              amount={amount}
            />
          ))}
          {line.entered[deduction] !== null && <LineChip filter="entered" />}
        </AmountGroup>
      ))}
      <AmountGroup>
        <AmountLine
          variant="strong"
          label={t('payroll.lines.totalDeductions')}
          amount={sumDeductions(line)}
        />
      </AmountGroup>
    </Section>
  );
}
