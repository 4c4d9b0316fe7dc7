import { useNavigation } from '@react-navigation/native';
import type { TaxpayerListStatus } from '@workforce/domain/compliance/listedTaxpayers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { getVisibleData } from '../../../ui/query/QueryView';
import { StatusChip } from '../../../ui/StatusChip';
import { useTaxpayerListStatus } from './queries';

function ListStatus({ list }: TaxpayerListStatus): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (!list)
    return (
      <StatusChip tone="warning" icon="alert-outline" label={t('listedTaxpayers.noList.title')} />
    );

  const { listedSupplierCount: count, date } = list;
  if (count > 0) {
    return (
      <StatusChip
        tone="critical"
        icon="alert-circle-outline"
        label={t('listedTaxpayers.supplierCount', { count })}
      />
    );
  }
  return (
    <AppText variant="secondary">
      {t('listedTaxpayers.noneListedOn', { date: formatDate(date) })}
    </AppText>
  );
}

/** A row for a `Section`. It makes one request. */
export function ListedSuppliersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getVisibleData(useTaxpayerListStatus());
  return (
    <Row
      icon="shield-alert-outline"
      title={t('listedTaxpayers.title')}
      onPress={() => navigation.navigate('ListedSuppliers')}
    >
      {status && <ListStatus list={status.list} />}
    </Row>
  );
}
