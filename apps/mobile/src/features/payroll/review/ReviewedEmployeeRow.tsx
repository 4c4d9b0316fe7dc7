import type { EmployeeIssue, ReviewedEmployee } from '@workforce/domain/payroll/review/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { usePendingPress } from '../../../ui/usePendingPress';

interface ReviewedEmployeeRowProps {
  employee: ReviewedEmployee;
  issue: EmployeeIssue;
  onOpen: ((employee: ReviewedEmployee) => unknown) | undefined;
}

export function ReviewedEmployeeRow({
  employee,
  issue,
  onOpen,
}: ReviewedEmployeeRowProps): ReactNode {
  const { name, employeeNumber, net, previousNet, dates } = employee;
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatter();
  const { handlePress } = usePendingPress(() => onOpen?.(employee));

  const detail =
    issue === 'netChange' && net && previousNet
      ? t('payrollReview.netChange', {
          previousNet: formatMoney(previousNet),
          net: formatMoney(net),
        })
      : dates.map(formatDay).join(', ');
  return (
    <Row
      title={name}
      subtitle={detail ? `${employeeNumber} · ${detail}` : employeeNumber}
      onPress={onOpen && (() => void handlePress())}
    />
  );
}
