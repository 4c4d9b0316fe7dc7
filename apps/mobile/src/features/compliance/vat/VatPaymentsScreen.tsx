import type { Month } from '@workforce/domain/compliance/months';
import type { VatFigure, VatPayment } from '@workforce/domain/compliance/vat/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { PaymentRow } from '../PaymentRow';
import { useMonthName } from '../useMonthName';
import { useVatPayments, useVatReturn } from './queries';

function FigureTotal({ month, figure }: { month: Month; figure: VatFigure }): ReactNode {
  const monthName = useMonthName(month);
  const vatReturn = getVisibleData(useVatReturn(month));
  return (
    <Section>
      <AmountGroup>
        <AppText variant="label">{monthName}</AppText>
        {vatReturn && <MoneyText variant="figure" amount={vatReturn.figures[figure]} />}
      </AmountGroup>
    </Section>
  );
}

function VatPaymentRow({ payment }: { payment: VatPayment }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { amount, currency, figureAmount, isRefund } = payment;
  if (figureAmount === null) {
    return <PaymentRow payment={payment} amount={amount} currency={currency} />;
  }
  const cashKey = isRefund ? 'ofRefund' : 'ofPayment';
  const note = t(`compliance.vat.${amount === '0.00' ? 'ofCredit' : cashKey}`, {
    amount: formatMoney(amount, currency),
  });
  return (
    <PaymentRow payment={payment} amount={figureAmount}>
      <AppText variant="caption">{note}</AppText>
    </PaymentRow>
  );
}

export function VatPaymentsScreen({ route }: ScreenProps<'VatPayments'>): ReactNode {
  const { month, figure, counterpartyKey } = route.params;
  const { t } = useTranslation();
  const query = useVatPayments(month, { figure, counterpartyKey });
  return (
    <Screen title={t(`compliance.vat.figures.${figure}`)}>
      <PagedList
        query={query}
        header={
          figure === 'leftOut' ? (
            <Notice tone="neutral" message={t('compliance.vat.leftOutHint')} />
          ) : (
            !counterpartyKey && <FigureTotal month={month} figure={figure} />
          )
        }
        renderRow={(payment) => <VatPaymentRow payment={payment} />}
        emptyState={
          <EmptyState
            icon="cash-remove"
            title={t('compliance.vat.noPayments')}
            message={t('compliance.vat.noPaymentsHint')}
          />
        }
      />
    </Screen>
  );
}
