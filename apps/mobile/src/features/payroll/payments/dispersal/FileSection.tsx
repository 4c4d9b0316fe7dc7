import type { DispersalFile } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { PendingIconButton } from '../../../../ui/PendingIconButton';
import { useHasAccess } from '../../../companies/companyContext';
import { useDiscardDispersalFile } from './queries';
import { useShareDispersalFile } from './useShareDispersalFile';

export function FileSection({ file }: { file: DispersalFile }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatter();
  const canWrite = useHasAccess({ payroll: 'write' });
  const discardFile = useDiscardDispersalFile(file.id);
  const shareFile = useShareDispersalFile();
  const values = {
    name: file.name,
    count: file.paymentCount,
    amount: formatMoney(file.amount),
    date: formatDay(file.paymentDate),
  };

  return (
    <Section>
      <Row
        title={file.name}
        subtitle={t('payrollPayments.dispersal.fileSummary', values)}
        trailing={
          <PendingIconButton
            icon="share-variant-outline"
            label={t('payrollPayments.dispersal.share', values)}
            onPress={() => shareFile(file)}
          />
        }
      />
      <DestructiveButton
        label={t('payrollPayments.dispersal.discard')}
        title={t('payrollPayments.dispersal.discardTitle', values)}
        message={t('payrollPayments.dispersal.discardMessage', values)}
        isDisabled={!canWrite}
        onConfirm={() => discardFile.mutateAsync()}
      />
    </Section>
  );
}
