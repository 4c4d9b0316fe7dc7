import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { InvoiceChanges, NewInvoice } from '@workforce/domain/invoices/inputSchemas';
import type { Invoice, InvoiceFilter, InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { getData } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { useCompanyApi } from '../companies/companyContext';

export interface InvoiceListFilter extends InvoiceFilter {
  isOpen?: boolean;
}

export function useInvoices(filter: InvoiceListFilter): PagedQuery<InvoiceSummary> {
  const { api, companyId } = useCompanyApi();
  const query = { ...filter, isOpen: filter.isOpen?.toString() };
  return usePagedQuery({
    queryKey: [companyId, 'invoices', query],
    meta: { entities: ['invoices'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/invoices', {
          params: { path: { companyId }, query: { ...query, cursor } },
        }),
      ),
  });
}

export function useInvoice(id: string): UseQueryResult<Invoice> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'invoices', id],
    meta: {
      entities: ['invoices', 'invoice_settlements', 'invoice_relations', 'listed_taxpayers'],
    },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/invoices/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

export function useCreateInvoice(): UseMutationResult<Invoice, Error, NewInvoice> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/invoices', { params: { path: { companyId } }, body }),
      ),
  });
}

export function useUpdateInvoice(): UseMutationResult<
  Invoice,
  Error,
  InvoiceChanges & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(
        api.PATCH('/companies/{companyId}/invoices/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}
