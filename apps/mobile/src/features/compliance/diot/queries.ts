import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  DiotReturn,
  DiotSettings,
  DiotSupplier,
} from '@workforce/domain/compliance/diot/schemas';
import type { Month } from '@workforce/domain/compliance/months';
import type { Entity } from '@workforce/domain/entities';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useDevice } from '../../../device/device';
import { useCompany, useCompanyApi } from '../../companies/companyContext';
import { vatEntities } from '../vat/queries';

const entities: Entity[] = [...vatEntities, 'diot_suppliers'];

export function useDiotReturn(month: Month): UseQueryResult<DiotReturn> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'diotReturns', month],
    meta: { entities },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/diot-returns/{month}', {
          params: { path: { companyId, month } },
        }),
      ),
  });
}

export function useDiotSuppliers(month: Month): PagedQuery<DiotSupplier> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'diotReturns', month, 'suppliers'],
    meta: { entities },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/diot-returns/{month}/suppliers', {
          params: { path: { companyId, month }, query: { cursor } },
        }),
      ),
  });
}

export function useChangeDiotSettings(
  id: string,
): UseMutationResult<DiotSettings, Error, Partial<DiotSettings>> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.PATCH('/companies/{companyId}/diot-suppliers/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}

/** Builds the batch file and opens the share sheet. */
export function useShareDiotFile(month: Month): () => Promise<void> {
  const { api, companyId } = useCompanyApi();
  const { rfc } = useCompany();
  const { files } = useDevice();
  return async () => {
    const content = await getData(
      api.GET('/companies/{companyId}/diot-returns/{month}/file', {
        params: { path: { companyId, month } },
        parseAs: 'arrayBuffer',
      }),
    );
    const name = `DIOT-${rfc}-${month}.txt`;
    await files.shareFile({ name, mimeType: 'text/plain', bytes: new Uint8Array(content) });
  };
}
