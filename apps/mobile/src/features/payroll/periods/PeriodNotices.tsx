import { useNavigation } from '@react-navigation/native';
import { lineFilters } from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { lineFilterStyles } from '../lines/LineChip';
import { ExpiredParameterNotice } from './ExpiredParameterNotice';

/** What blocks Approve, and then what an approver should look at. */
export function PeriodNotices({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const periodId = period.id;

  return (
    <>
      {period.expiredParameters.map((parameter) => (
        <ExpiredParameterNotice key={parameter.name} periodId={periodId} parameter={parameter} />
      ))}
      {lineFilters
        .filter((filter) => period[`${filter}Count`] > 0)
        .map((filter) => (
          <Notice
            key={filter}
            tone={lineFilterStyles[filter].tone}
            message={t(`payroll.periods.notices.${filter}`, { count: period[`${filter}Count`] })}
            action={{
              label: t('payroll.periods.showLines'),
              onPress: () => navigation.navigate('PayrollLineSearch', { periodId, filter }),
            }}
          />
        ))}
    </>
  );
}
