import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Month } from '@workforce/domain/compliance/months';
import type {
  VatPayment,
  VatPaymentFilter,
  VatReturn,
} from '@workforce/domain/compliance/vat/schemas';
import type { Entity } from '@workforce/domain/entities';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export const vatEntities: Entity[] = [
  'invoices',
  'invoice_settlements',
  'listed_taxpayers',
  'vat_credits',
];

export function useVatReturn(month: Month): UseQueryResult<VatReturn> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'vatReturns', month],
    meta: { entities: vatEntities },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/vat-returns/{month}', {
          params: { path: { companyId, month } },
        }),
      ),
  });
}

export function useVatPayments(month: Month, filter: VatPaymentFilter): PagedQuery<VatPayment> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'vatReturns', month, filter],
    meta: { entities: vatEntities },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/vat-returns/{month}/payments', {
          params: { path: { companyId, month }, query: { ...filter, cursor } },
        }),
      ),
  });
}

/** Null restores the carried credit. */
export function useSaveStatedCredit(
  month: Month,
): UseMutationResult<unknown, Error, string | null> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (amount) =>
      getData(
        api.PUT('/companies/{companyId}/vat-returns/{month}/prior-credit', {
          params: { path: { companyId, month } },
          body: { amount },
        }),
      ),
  });
}
