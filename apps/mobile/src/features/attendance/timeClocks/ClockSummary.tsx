import { skipReasons, type ClockReport } from '@workforce/domain/attendance/timeClocks/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

/** The new punches, and how many of the others are left out for each reason. */
export function ClockSummary({ report }: { report: ClockReport }): ReactNode {
  const { layout, newCount, newRange, employeeCount, duplicateCount, skippedCounts } = report;
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatter();
  const range = newRange ?? report.fileRange;
  const details = [
    range && formatDateRange(range.startDate, range.endDate),
    employeeCount > 0 && t('timeClocks.employeeCount', { count: employeeCount }),
  ];
  const counts = { duplicate: duplicateCount, ...skippedCounts };
  const reasons = (['duplicate', ...skipReasons] as const).filter((reason) => counts[reason] > 0);

  return (
    <>
      <Section>
        <AmountGroup>
          <AppText variant="title">{t('timeClocks.newCount', { count: newCount })}</AppText>
          <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
          <AppText variant="caption">{t(`timeClocks.layouts.${layout}`)}</AppText>
        </AmountGroup>
      </Section>
      {reasons.length > 0 && (
        <Section title={t('timeClocks.skipped.title')}>
          {reasons.map((reason) => (
            <Row
              key={reason}
              title={t(`timeClocks.skipped.${reason}`)}
              value={formatNumber(counts[reason])}
            />
          ))}
        </Section>
      )}
    </>
  );
}
