import type { PayItem } from '@workforce/domain/payroll/items/schemas';
import {
  getTotalDeductions,
  sumEarnings,
  type ItemizedLine,
} from '@workforce/domain/payroll/items/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../../ui/AmountLine';
import { Section } from '../../../../ui/layout/Section';
import { ExplanationSheet } from './ExplanationSheet';
import { TaxSection } from './TaxSection';

interface TotalSheetProps {
  line: ItemizedLine;
  onClose: () => void;
}

function ItemAmounts({ items }: { items: PayItem[] }): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <Section>
      <AmountGroup>
        {items.map(({ concept, amount }, index) => (
          <AmountLine key={index} label={t(`payroll.concepts.${concept}`)} amount={amount} />
        ))}
      </AmountGroup>
    </Section>
  );
}

export function GrossSheet({ line: { items, gross }, onClose }: TotalSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ExplanationSheet
      title={t('payroll.lines.totalPay')}
      amount={gross}
      summary={t('payroll.explanations.totals.gross')}
      onClose={onClose}
    >
      <ItemAmounts items={items.filter(({ kind }) => kind !== 'deduction')} />
      <TaxSection
        taxable={sumEarnings(items, 'taxable')}
        exempt={sumEarnings(items, 'exempt')}
        note={t('payroll.explanations.totals.taxable')}
      />
    </ExplanationSheet>
  );
}

export function DeductionsSheet({ line, onClose }: TotalSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ExplanationSheet
      title={t('payroll.lines.totalDeductions')}
      amount={getTotalDeductions(line)}
      summary={t('payroll.explanations.totals.deductions')}
      legalBasis="LFT arts. 97, 110"
      onClose={onClose}
    >
      <ItemAmounts items={line.items.filter(({ kind }) => kind === 'deduction')} />
    </ExplanationSheet>
  );
}

export function NetSheet({ line, onClose }: TotalSheetProps): ReactNode {
  const { t } = useTranslation();
  const deductions = getTotalDeductions(line);
  return (
    <ExplanationSheet
      title={t('payroll.lines.net')}
      amount={line.net}
      summary={t('payroll.explanations.totals.net')}
      onClose={onClose}
    >
      <Section>
        <AmountGroup>
          <AmountLine label={t('payroll.lines.totalPay')} amount={line.gross} />
          <AmountLine
            label={t('payroll.lines.totalDeductions')}
            amount={Number(deductions) === 0 ? deductions : `-${deductions}`}
          />
        </AmountGroup>
      </Section>
    </ExplanationSheet>
  );
}
