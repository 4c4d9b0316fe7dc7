import type {
  VacationBalance,
  VacationYear,
} from '@workforce/domain/attendance/leaves/balanceSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { useToday } from '../../../companies/useToday';

function DeadlineText({ dueDate, claimDeadline }: VacationYear): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isOverdue = today > dueDate;
  const text =
    today > claimDeadline
      ? t('leaves.balance.pastClaimDeadline', { date: formatDate(claimDeadline) })
      : t(isOverdue ? 'leaves.balance.overdue' : 'leaves.balance.due', {
          date: formatDate(dueDate),
        });
  return (
    <AppText variant="secondary" tone={isOverdue ? 'warning' : undefined}>
      {text}
    </AppText>
  );
}

function VacationYearRow({ year }: { year: VacationYear }): ReactNode {
  const { serviceYear, anniversary, earnedDays, remainingDays } = year;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Row
      title={t('leaves.balance.year', { serviceYear })}
      subtitle={t('leaves.balance.earned', { dayCount: earnedDays, date: formatDate(anniversary) })}
      value={
        remainingDays === null ? undefined : t('leaves.balance.left', { count: remainingDays })
      }
    >
      {Boolean(remainingDays) && <DeadlineText {...year} />}
    </Row>
  );
}

/** The years that are in the balance, or the earlier ones. Empty if there are none. */
export function VacationYears(props: { balance: VacationBalance; isCounted: boolean }): ReactNode {
  const { balance, isCounted } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const years = balance.years.filter(({ remainingDays }) => (remainingDays !== null) === isCounted);
  if (years.length === 0) return null;

  const group = isCounted ? 'countedYears' : 'earlierYears';
  return (
    <Section
      title={t(`leaves.balance.${group}.title`)}
      footnote={t(`leaves.balance.${group}.hint`, { date: formatDate(balance.openingDate) })}
    >
      {years.map((year) => (
        <VacationYearRow key={year.serviceYear} year={year} />
      ))}
    </Section>
  );
}
