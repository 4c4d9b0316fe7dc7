import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { QueryView } from '../../../ui/query/QueryView';
import { ListOverview } from './ListOverview';
import { useListedSuppliers, useTaxpayerListStatus } from './queries';
import { SupplierRow } from './SupplierRow';
import { UploadListButton } from './UploadListButton';

export function ListedSuppliersScreen(): ReactNode {
  const { t } = useTranslation();
  const statusQuery = useTaxpayerListStatus();
  const suppliersQuery = useListedSuppliers();

  return (
    <Screen title={t('listedTaxpayers.title')} footer={<UploadListButton />}>
      <QueryView query={statusQuery}>
        {({ list }) => (
          <PagedList
            query={{
              ...suppliersQuery,
              refetch: () => statusQuery.refetch().then(() => suppliersQuery.refetch()),
            }}
            header={<ListOverview list={list} />}
            getGroup={() => ({ key: '', title: t('listedTaxpayers.suppliers') })}
            renderRow={(supplier) => <SupplierRow supplier={supplier} />}
            emptyState={
              <EmptyState
                icon={list ? 'shield-check-outline' : 'shield-alert-outline'}
                title={t(`listedTaxpayers.${list ? 'noneListed' : 'noList'}.title`)}
                message={t(`listedTaxpayers.${list ? 'noneListed' : 'noList'}.message`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
