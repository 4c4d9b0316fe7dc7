import type { Filing, Obligation } from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { useHasAccess } from '../../../companies/companyContext';
import { useDeleteFiling } from '../queries';
import { useObligationDescriber } from '../useObligationDescriber';

interface UndoFilingButtonProps {
  obligation: Obligation;
  filing: Filing;
}

export function UndoFilingButton({ obligation, filing }: UndoFilingButtonProps): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const { name, period } = useObligationDescriber()(obligation);
  const deleteFiling = useDeleteFiling();
  const messageKey = filing.fileKey ? 'undoWithReceiptMessage' : 'undoMessage';
  return (
    <DestructiveButton
      label={t('taxCalendar.filing.undo')}
      title={t('taxCalendar.filing.undoTitle')}
      message={t(`taxCalendar.filing.${messageKey}`, { name, period })}
      isDisabled={!canWrite}
      onConfirm={() => deleteFiling.mutateAsync(filing.id)}
    />
  );
}
