import type { InvoiceDirection, InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useOpenInvoices(
  direction: InvoiceDirection,
  search: string,
): PagedQuery<InvoiceSummary> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payableInvoices', { direction, search }],
    meta: { entities: ['invoices'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/invoices', {
          params: {
            path: { companyId },
            query: { type: 'invoice', isOpen: 'true', direction, search, cursor },
          },
        }),
      ),
  });
}
