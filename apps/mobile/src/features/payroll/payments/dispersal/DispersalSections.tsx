import { useNavigation } from '@react-navigation/native';
import { isMissingCustomerNumber } from '@workforce/domain/payroll/payments/payingAccounts';
import { paymentLineStatuses, type Dispersal } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../ui/AppText';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { AmountRow } from '../../lines/AmountRow';
import { FileSection } from './FileSection';

/** The lines and files of a disbursement that is neither rejected nor reversed. */
export function DispersalSections({ dispersal }: { dispersal: Dispersal }): ReactNode {
  const { id: disbursementId, account, totals, files } = dispersal;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {isMissingCustomerNumber(account) && (
        <Notice
          tone="warning"
          message={t('payrollPayments.accounts.numberMissing')}
          action={{
            label: t('payrollPayments.accounts.enterNumber'),
            onPress: () => navigation.navigate('PayingAccountForm', { account }),
          }}
        />
      )}
      <Section
        footnote={t(
          account.layout
            ? 'payrollPayments.dispersal.untested'
            : 'payrollPayments.accounts.noLayout',
        )}
      >
        {paymentLineStatuses
          .filter((status) => totals[status].lineCount > 0)
          .map((status) => (
            <AmountRow
              key={status}
              label={t(`payrollPayments.dispersal.statuses.${status}`)}
              amount={totals[status].amount}
              onPress={() => navigation.navigate('PayrollPaymentLines', { disbursementId, status })}
            >
              <AppText variant="secondary" tone={status === 'omitted' ? 'warning' : undefined}>
                {t(
                  `payrollPayments.dispersal.${status === 'omitted' ? 'omittedCount' : 'lineCount'}`,
                  {
                    count: totals[status].lineCount,
                  },
                )}
              </AppText>
            </AmountRow>
          ))}
      </Section>
      {files
        .filter(({ isDiscarded }) => !isDiscarded)
        .map((file) => (
          <FileSection key={file.id} file={file} />
        ))}
    </>
  );
}
