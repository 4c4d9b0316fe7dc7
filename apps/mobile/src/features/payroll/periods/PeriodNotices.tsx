import { useNavigation } from '@react-navigation/native';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { ReviewSection } from '../review/ReviewSection';
import { ExpiredParameterNotice } from './ExpiredParameterNotice';

/** What blocks Approve, and then what an approver should look at. */
export function PeriodNotices({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: periodId, belowMinimumWageCount, reopenReason } = period;

  return (
    <>
      {period.expiredParameters.map((parameter) => (
        <ExpiredParameterNotice key={parameter.name} periodId={periodId} parameter={parameter} />
      ))}
      {belowMinimumWageCount > 0 && (
        <Notice
          tone="critical"
          message={t('payroll.periods.belowMinimumWage', { count: belowMinimumWageCount })}
          action={{
            label: t('payroll.periods.showLines'),
            onPress: () =>
              navigation.navigate('PayrollLineSearch', { periodId, filter: 'belowMinimumWage' }),
          }}
        />
      )}
      {period.kind === 'supplement' && (
        <Notice tone="info" message={t('payrollSettlements.supplement.notice')} />
      )}
      {reopenReason && (
        <Notice tone="info" message={t('payroll.periods.reopened', { reason: reopenReason })} />
      )}
      {period.lineCount > 0 && <ReviewSection period={period} />}
    </>
  );
}
