import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { MoneyText } from '../../ui/MoneyText';
import { EmptyState } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { useOwnPayslips } from './queries';

export function PayslipsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateRange } = useFormatter();

  return (
    <Screen title={t('common.sections.Payslips')}>
      <PagedList
        query={useOwnPayslips()}
        renderRow={(payslip) => (
          <Row
            title={formatDateRange(payslip.start, payslip.end)}
            subtitle={t('portal.paymentDate', { date: formatDate(payslip.paymentDate) })}
            trailing={<MoneyText variant="strong" amount={payslip.net} />}
            onPress={() => navigation.navigate('Payslip', { payslip })}
          />
        )}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t('portal.emptyTitle')}
            message={t('portal.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
