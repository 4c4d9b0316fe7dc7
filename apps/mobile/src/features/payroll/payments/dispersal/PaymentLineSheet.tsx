import type { PaymentLine } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { Sheet } from '../../../../ui/layout/Sheet';
import { useHasAccess } from '../../../companies/companyContext';
import { useChangePaymentLine } from './queries';

interface PaymentLineSheetProps {
  line: PaymentLine;
  onOpenEmployee: () => void;
  onClose: () => void;
}

function getLineAction(line: PaymentLine): 'returned' | 'notPaid' | 'paidOtherwise' {
  if (line.status === 'filed') return 'returned';
  return line.omissionReason === 'paidOtherwise' ? 'notPaid' : 'paidOtherwise';
}

export function PaymentLineSheet({
  line,
  onOpenEmployee,
  onClose,
}: PaymentLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const canWrite = useHasAccess({ payroll: 'write' });
  const canReadEmployees = useHasAccess({ employees: 'read' });
  const changeLine = useChangePaymentLine(line.id);
  const action = getLineAction(line);

  async function handleAction(): Promise<void> {
    const isConfirmed =
      action !== 'returned' ||
      (await requestConfirmation({
        title: t('payrollPayments.dispersal.returnTitle'),
        message: t('payrollPayments.dispersal.returnMessage', {
          name: line.employeeName,
          amount: formatMoney(line.amount),
        }),
        confirmLabel: t('payrollPayments.dispersal.confirmReturn'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await changeLine.mutateAsync({
      isPaidOtherwise: action === 'paidOtherwise',
      dispersalFileId: line.dispersalFileId,
    });
    onClose();
  }

  function handleOpenEmployee(): void {
    onClose();
    onOpenEmployee();
  }

  return (
    <Sheet title={line.employeeName} onClose={onClose}>
      <ScrollContent>
        <Section>
          <Button
            variant="text"
            label={t('payrollPayments.dispersal.openEmployee')}
            isDisabled={!canReadEmployees}
            onPress={handleOpenEmployee}
          />
          {line.omissionReason !== 'zeroNet' && (
            <Button
              variant="text"
              label={t(`payrollPayments.dispersal.lineActions.${action}`)}
              isDisabled={!canWrite}
              requiresConnection
              onPress={handleAction}
            />
          )}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
