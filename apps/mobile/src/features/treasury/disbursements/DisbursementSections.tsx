import { useNavigation } from '@react-navigation/native';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { Disbursement } from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { Timeline } from '../../../ui/Timeline';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { ListedSupplierNotice } from '../../compliance/listedTaxpayers/ListedSupplierNotice';
import { usePeriodName } from '../../payroll/payments/usePeriodName';
import { AccountRow } from '../accounts/AccountRow';
import { AllocatedInvoicesSection } from '../allocations/AllocatedInvoicesSection';
import { DisbursementOverview } from './DisbursementOverview';
import { disbursementStatusStyles } from './DisbursementStatusChip';
import { getListedSuppliers } from './listedSuppliers';

interface DisbursementSectionsProps {
  disbursement: Disbursement;
  account: BankAccount | undefined;
}

export function DisbursementSections({
  disbursement,
  account,
}: DisbursementSectionsProps): ReactNode {
  const { rejectReason, exchangeRate, transactionId, payrollPeriod: period } = disbursement;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const formatPeriodName = usePeriodName();
  const canReadPayroll = useHasAccess({ payroll: 'read' });

  return (
    <>
      <DisbursementOverview disbursement={disbursement} />
      {getListedSuppliers(disbursement).map((supplier) => (
        <ListedSupplierNotice key={supplier.supplierName} {...supplier} />
      ))}
      {disbursement.isReversed && (
        <Notice tone="neutral" message={t('treasury.disbursements.reversedNotice')} />
      )}
      {rejectReason && (
        <Section>
          <Row title={t('treasury.reason')} subtitle={rejectReason} />
        </Section>
      )}
      <Section title={t('treasury.sourceAccount')}>
        {account && <AccountRow account={account} />}
        {exchangeRate && <Row title={t('treasury.exchangeRate')} value={exchangeRate} />}
        {transactionId && (
          <Row
            title={t('treasury.disbursements.openTransaction')}
            onPress={() => navigation.navigate('BankTransaction', { transactionId })}
          />
        )}
      </Section>
      <AllocatedInvoicesSection payment={disbursement} />
      {period && (
        <Section title={t('treasury.disbursements.payrollPeriod')}>
          <Row
            title={formatPeriodName(period)}
            subtitle={t('treasury.disbursements.payrollNet', {
              netTotal: formatMoney(period.netTotal),
            })}
            onPress={
              canReadPayroll
                ? () => navigation.navigate('PayrollPeriod', { periodId: period.id })
                : undefined
            }
          />
        </Section>
      )}
      <Timeline
        timeZone={timeZone}
        events={disbursement.timeline.map((event) => ({
          ...event,
          ...disbursementStatusStyles[event.status],
          label: t(`treasury.disbursements.statuses.${event.status}`),
        }))}
      />
    </>
  );
}
