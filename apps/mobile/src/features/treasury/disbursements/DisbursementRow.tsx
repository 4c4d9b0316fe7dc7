import { DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import type { DisbursementSummary } from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { StatusChip } from '../../../ui/StatusChip';
import { RowAmountLine } from '../RowAmountLine';

interface DisbursementRowProps {
  disbursement: DisbursementSummary;
  /** That of the disbursement's company. */
  timeZone: string | undefined;
  /** Shown beside the amount. */
  children: ReactNode;
  onPress: () => void;
}

export function DisbursementRow(props: DisbursementRowProps): ReactNode {
  const { disbursement, timeZone = DEFAULT_TIME_ZONE, children, onPress } = props;
  const { payee, amount, currency, invoiceIds, payrollPeriodId, description } = disbursement;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [request] = disbursement.timeline;
  const requestDate = request && formatDate(getLocalDate(new Date(request.at), timeZone));
  const purpose = [
    invoiceIds.length > 0 && t('treasury.allocations.invoiceCount', { count: invoiceIds.length }),
    payrollPeriodId && t('treasury.disbursements.payrollPeriod'),
    description,
  ].filter(Boolean);

  return (
    <Row title={payee} onPress={onPress}>
      {purpose.length > 0 && (
        <AppText variant="secondary" numberOfLines={1}>
          {purpose.join(' · ')}
        </AppText>
      )}
      <AppText variant="secondary">
        {[request?.authorName, requestDate].filter(Boolean).join(' · ')}
      </AppText>
      <RowAmountLine amount={<MoneyText variant="strong" amount={amount} currency={currency} />}>
        {children}
      </RowAmountLine>
      {disbursement.hasListedSupplier && (
        <StatusChip
          tone="critical"
          icon="alert-outline"
          label={t('treasury.disbursements.listedSupplier')}
        />
      )}
    </Row>
  );
}
