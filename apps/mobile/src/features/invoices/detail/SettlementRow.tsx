import { StackActions, useNavigation } from '@react-navigation/native';
import type { InvoiceType, Settlement } from '@workforce/domain/invoices/schemas';
import { treasuryReadRule } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { useHasAccess } from '../../companies/companyContext';
import { formatFolio } from '../formatFolio';
import { ReferenceLine } from '../ReferenceLine';

interface SettlementRowProps {
  settlement: Settlement;
  /** Of the document on screen. The row names the other record. */
  viewedType: InvoiceType;
}

export function SettlementRow({ settlement, viewedType }: SettlementRowProps): ReactNode {
  const { kind, amount, countedAmount, currency, transactionId, relatedInvoiceId } = settlement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const canReadTreasury = useHasAccess(treasuryReadRule);
  const folio = formatFolio({ folio: settlement.relatedFolio, uuid: settlement.relatedUuid });

  function openRecord(): void {
    if (transactionId) navigation.navigate('BankTransaction', { transactionId });
    else navigation.dispatch(StackActions.push('Invoice', { invoiceId: relatedInvoiceId }));
  }

  return (
    <Row
      title={t(
        viewedType === 'invoice'
          ? `invoices.detail.settlementKinds.${kind}`
          : 'invoices.types.invoice',
      )}
      onPress={relatedInvoiceId || (transactionId && canReadTreasury) ? openRecord : undefined}
    >
      <ReferenceLine folio={folio} date={settlement.date}>
        <MoneyText
          amount={amount}
          currency={currency}
          tone={countedAmount === '0.00' ? 'neutral' : undefined}
        />
      </ReferenceLine>
      {countedAmount !== amount && (
        <AppText variant="caption">
          {t(`invoices.detail.${countedAmount === '0.00' ? 'notCounted' : 'partlyCounted'}`, {
            context: kind === 'manual' ? kind : undefined,
            amount: formatMoney(countedAmount, currency),
          })}
        </AppText>
      )}
    </Row>
  );
}
