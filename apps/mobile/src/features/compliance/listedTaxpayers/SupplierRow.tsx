import { useNavigation } from '@react-navigation/native';
import type { ListedStatus } from '@workforce/domain/compliance/listedStatus';
import type { ListedSupplier } from '@workforce/domain/compliance/listedTaxpayers/schemas';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountLine } from '../../../ui/AmountLine';
import { ChipLine } from '../../../ui/ChipLine';
import { Row } from '../../../ui/layout/Row';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

const statusStyles: Record<ListedStatus, StatusStyle> = {
  presumed: { tone: 'warning', icon: 'alert-outline' },
  definitive: { tone: 'critical', icon: 'alert-circle-outline' },
};

export function SupplierRow({ supplier }: { supplier: ListedSupplier }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const { name, rfc, status, publicationDate, totals } = supplier;

  return (
    <Row
      title={name}
      subtitle={rfc}
      onPress={() => navigation.navigate('ListedSupplierInvoices', { supplier })}
    >
      <ChipLine
        chip={
          <StatusChip {...statusStyles[status]} label={t(`listedTaxpayers.statuses.${status}`)} />
        }
        text={
          publicationDate
            ? t('listedTaxpayers.publishedOn', { date: formatDate(publicationDate) })
            : ''
        }
      />
      {totals.map(({ currency, invoicedAmount, openAmount }) => (
        <Fragment key={currency}>
          <AmountLine
            variant="secondary"
            label={t('listedTaxpayers.invoiced')}
            amount={invoicedAmount}
            currency={currency}
          />
          <AmountLine
            variant="secondary"
            label={t('listedTaxpayers.open')}
            amount={openAmount}
            currency={currency}
          />
        </Fragment>
      ))}
    </Row>
  );
}
