import { FIRST_SUPPORTED_YEAR } from '@workforce/domain/payroll/yearlyRuns/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../ui/SegmentedControl';

interface YearSelectorProps {
  /** It and the year before are offered. */
  lastYear: number;
  value: number;
  onChange: (year: number) => void;
}

export function YearSelector({ lastYear, value, onChange }: YearSelectorProps): ReactNode {
  const { t } = useTranslation();
  const years = [lastYear - 1, lastYear].filter((year) => year >= FIRST_SUPPORTED_YEAR).map(String);
  return (
    <SegmentedControl
      label={t('yearlyRuns.year')}
      options={years.map((year) => ({ value: year, label: year }))}
      value={String(value)}
      onChange={(year) => onChange(Number(year))}
    />
  );
}
