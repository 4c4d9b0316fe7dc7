import { Decimal, serializeMoney } from '@workforce/domain/money';
import { deductionNames, type PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { Section } from '../../../ui/layout/Section';
import { LineChip } from './LineChip';

export function DeductionsSection({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('payroll.lines.deductions')}>
      {deductionNames.map((deduction) => (
        <AmountGroup key={deduction}>
          <AmountLine label={t(`payroll.lines.amounts.${deduction}`)} amount={line[deduction]} />
          {line.entered[deduction] !== null && <LineChip filter="entered" />}
        </AmountGroup>
      ))}
      <AmountGroup>
        <AmountLine
          variant="strong"
          label={t('payroll.lines.totalDeductions')}
          amount={serializeMoney(Decimal.sub(line.gross, line.net))}
        />
      </AmountGroup>
    </Section>
  );
}
