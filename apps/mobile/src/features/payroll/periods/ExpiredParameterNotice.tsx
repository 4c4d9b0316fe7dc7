import { useNavigation } from '@react-navigation/native';
import type { ExpiredParameter } from '@workforce/domain/payroll/parameters/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Notice } from '../../../ui/Notice';
import { useHasAccess } from '../../companies/companyContext';
import { useParameterFormatter } from '../parameters/useParameterFormatter';

interface ExpiredParameterNoticeProps {
  periodId: string;
  parameter: ExpiredParameter;
}

export function ExpiredParameterNotice({
  periodId,
  parameter: { name, date, value, renewalDate },
}: ExpiredParameterNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { formatValue } = useParameterFormatter();
  const canApprove = useHasAccess({ payroll: 'approve' });

  const description = t('payroll.periods.expiredParameter', {
    name: t(`payrollParameters.names.${name}`),
    date: formatDate(date),
    value: formatValue({ name, value }),
  });
  if (!canApprove) {
    return (
      <Notice tone="critical" message={`${description} ${t('payroll.periods.askApprover')}`} />
    );
  }

  const entry = { name, validFrom: renewalDate, value };
  return (
    <Notice
      tone="critical"
      message={`${description} ${t('payroll.periods.confirmToApprove')}`}
      action={{
        label: t('payroll.periods.reviewValue'),
        onPress: () => navigation.navigate('PayrollParameterForm', { entry, periodId }),
      }}
    />
  );
}
