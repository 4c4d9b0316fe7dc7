import type { InvoiceDirection, InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useOpenInvoices(
  direction: InvoiceDirection,
  search: string,
): PagedQuery<InvoiceSummary> {
  const { api, companyId } = useCompanyApi();
  const query = {
    type: 'invoice',
    isOpen: 'true',
    direction,
    search,
    sort: 'dueDate',
  } as const;
  return usePagedQuery({
    queryKey: [companyId, 'payableInvoices', query],
    meta: { entities: ['invoices'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/invoices', {
          params: { path: { companyId }, query: { ...query, cursor } },
        }),
      ),
  });
}
