import { isMissingCustomerNumber } from '@workforce/domain/payroll/payments/payingAccounts';
import type { Dispersal } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../../companies/companyContext';
import { useCreateDispersalFile } from './queries';
import { useShareDispersalFile } from './useShareDispersalFile';

/** Makes one file of the ready lines, and opens the share sheet. */
export function CreateFileButton({ dispersal }: { dispersal: Dispersal }): ReactNode {
  const { lineCount, amount } = dispersal.totals.ready;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const canWrite = useHasAccess({ payroll: 'write' });
  const id = useNewRecordId();
  const createFile = useCreateDispersalFile(dispersal.id);
  const shareFile = useShareDispersalFile();

  async function handlePress(): Promise<void> {
    const isConfirmed =
      dispersal.fileCount === 0 ||
      (await requestConfirmation({
        title: t('payrollPayments.dispersal.nextFileTitle'),
        message: t('payrollPayments.dispersal.nextFileMessage', {
          count: lineCount,
          amount: formatMoney(amount),
        }),
        confirmLabel: t('payrollPayments.dispersal.confirmNextFile'),
      }));
    if (isConfirmed) await shareFile(await createFile.mutateAsync({ id, amount }));
  }

  return (
    <Button
      label={t('payrollPayments.dispersal.createFile')}
      icon="file-export-outline"
      isDisabled={!canWrite || isMissingCustomerNumber(dispersal.account)}
      requiresConnection
      onPress={handlePress}
    />
  );
}
