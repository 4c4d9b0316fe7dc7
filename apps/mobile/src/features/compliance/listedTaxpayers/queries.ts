import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ListedSupplier,
  ListUploadQuery,
  ListUploadResult,
  TaxpayerListStatus,
} from '@workforce/domain/compliance/listedTaxpayers/schemas';
import type { Entity } from '@workforce/domain/entities';
import { createTimeoutHeaders, getData, UPLOAD_TIMEOUT_SECONDS } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { createUploadForm } from '../../../api/uploadForm';
import type { PickedFile } from '../../../device/device';
import { useCompanyApi } from '../../companies/companyContext';

const entities: Entity[] = ['taxpayer_lists', 'listed_taxpayers', 'counterparties'];

export function useTaxpayerListStatus(): UseQueryResult<TaxpayerListStatus> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'taxpayerList'],
    meta: { entities },
    queryFn: () =>
      getData(api.GET('/companies/{companyId}/taxpayer-list', { params: { path: { companyId } } })),
  });
}

export function useListedSuppliers(): PagedQuery<ListedSupplier> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'listedSuppliers'],
    meta: { entities: [...entities, 'invoices'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/listed-suppliers', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

export function useUploadTaxpayerList(): UseMutationResult<
  ListUploadResult,
  Error,
  ListUploadQuery & { file: PickedFile }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ file, acceptsShorterList }) =>
      getData(
        api.POST('/companies/{companyId}/taxpayer-list', {
          params: {
            path: { companyId },
            query: { acceptsShorterList: String(acceptsShorterList) },
          },
          headers: createTimeoutHeaders(UPLOAD_TIMEOUT_SECONDS),
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
  });
}
