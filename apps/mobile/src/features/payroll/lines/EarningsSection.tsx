import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { DaysAndWage } from './DaysAndWage';
import { LineChip } from './LineChip';

export function EarningsSection({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const { absenceDates } = line;

  return (
    <Section title={t('payroll.lines.earnings')}>
      <AmountGroup>
        <AmountLine label={t('payroll.lines.wages')} amount={line.gross} />
        <DaysAndWage line={line} />
        {absenceDates.length > 0 && (
          <AppText variant="secondary">
            {t('payroll.lines.absences', {
              count: absenceDates.length,
              dates: absenceDates.map(formatWeekdayDate).join(' · '),
            })}
          </AppText>
        )}
        {line.entered.daysWorked !== null && <LineChip filter="entered" />}
      </AmountGroup>
    </Section>
  );
}
