import { getTotalDeductions, type ItemizedLine } from '@workforce/domain/payroll/items/totals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from './AmountRow';
import { DeductionsSheet, GrossSheet } from './explanations/TotalSheets';

const totals = {
  gross: {
    labelKey: 'payroll.lines.totalPay',
    getAmount: ({ gross }: ItemizedLine) => gross,
    TotalSheet: GrossSheet,
  },
  deductions: {
    labelKey: 'payroll.lines.totalDeductions',
    getAmount: getTotalDeductions,
    TotalSheet: DeductionsSheet,
  },
} as const;

interface TotalRowProps {
  name: keyof typeof totals;
  line: ItemizedLine;
}

export function TotalRow({ name, line }: TotalRowProps): ReactNode {
  const { labelKey, getAmount, TotalSheet } = totals[name];
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AmountRow
        variant="strong"
        label={t(labelKey)}
        amount={getAmount(line)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TotalSheet line={line} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
