import type { PayrollPayable } from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { PickerField } from '../../../ui/form/PickerField';
import { Row } from '../../../ui/layout/Row';
import { Sheet } from '../../../ui/layout/Sheet';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { usePeriodName } from '../../payroll/payments/usePeriodName';
import { usePayrollPayables } from './queries';

interface PayrollPeriodFieldProps {
  period: PayrollPayable | undefined;
  error: string | undefined;
  onChange: (period: PayrollPayable) => void;
}

/** A choice among the approved periods that have something left to pay. */
export function PayrollPeriodField({
  period,
  error,
  onChange,
}: PayrollPeriodFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatPeriodName = usePeriodName();
  const query = usePayrollPayables();
  const label = t('treasury.disbursements.payrollPeriod');

  function describeAmounts({ payableAmount, netTotal }: PayrollPayable): string {
    return t('treasury.disbursements.payrollAmounts', {
      payableAmount: formatMoney(payableAmount),
      netTotal: formatMoney(netTotal),
    });
  }

  function renderPicker(closePicker: () => void): ReactNode {
    return (
      <Sheet title={label} isFullHeight onClose={closePicker}>
        <PagedList
          query={query}
          emptyState={
            <EmptyState icon="cash-multiple" message={t('treasury.disbursements.noPayroll')} />
          }
          renderRow={(item) => (
            <Row
              title={formatPeriodName(item)}
              subtitle={describeAmounts(item)}
              selection={{ role: 'radio', isSelected: item.id === period?.id }}
              onPress={() => {
                onChange(item);
                closePicker();
              }}
            />
          )}
        />
      </Sheet>
    );
  }

  return (
    <PickerField
      label={label}
      valueLabel={period && formatPeriodName(period)}
      hint={period && describeAmounts(period)}
      error={error}
      renderPicker={renderPicker}
    />
  );
}
