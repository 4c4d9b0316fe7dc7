import { useNavigation } from '@react-navigation/native';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReviewEntry } from '@workforce/domain/payroll/review/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { StatusChip } from '../../../ui/StatusChip';
import type { Tone } from '../../../ui/theme';
import { useReview } from './queries';

/** These break the law or leave days unpaid. */
const criticalIssues: ReviewEntry['issue'][] = ['unpaidDays', 'underageOvertime', 'excessHours'];

/** The warnings of a calculated period. What blocks Approve has a notice of its own. */
export function ReviewSection({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { data, isLoading, refetch } = useReview(period);

  if (isLoading) {
    return (
      <Section>
        <Row title={t('payrollReview.loading')} trailing={<ActivityIndicator size={20} />} />
      </Section>
    );
  }
  if (!data) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Notice tone="neutral" message={t('payrollReview.unavailable')} action={action} />;
  }
  if (data.entries.length === 0)
    return <Notice tone="success" message={t('payrollReview.empty')} />;

  const entries = data.entries.filter(({ issue }) => issue !== 'belowMinimumWage');
  if (entries.length === 0) return null;
  return (
    <Section title={t('payrollReview.title')}>
      {entries.map(({ issue, count }) => {
        const tone: Tone = criticalIssues.includes(issue) ? 'critical' : 'warning';
        const icon = tone === 'critical' ? 'alert-circle-outline' : 'alert-outline';
        return (
          <Row
            key={issue}
            title={t(`payrollReview.issues.${issue}`)}
            trailing={<StatusChip tone={tone} icon={icon} label={formatNumber(count)} />}
            onPress={() =>
              issue === 'missingRates'
                ? navigation.navigate('EmployerRegistrations')
                : navigation.navigate('PayrollReviewIssue', { periodId: period.id, issue })
            }
          />
        );
      })}
    </Section>
  );
}
