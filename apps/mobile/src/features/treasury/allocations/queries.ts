import type { InvoiceDirection, InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

/** The route pages from the latest issue date. Within a page, the earliest due comes first. */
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
    limit: MAX_PAGE_SIZE,
  } as const;
  return usePagedQuery({
    queryKey: [companyId, 'payableInvoices', query],
    meta: { entities: ['invoices'] },
    async fetchPage(cursor) {
      const page = await getData(
        api.GET('/companies/{companyId}/invoices', {
          params: { path: { companyId }, query: { ...query, cursor } },
        }),
      );
      page.items.sort((first, second) => first.dueDate.localeCompare(second.dueDate));
      return page;
    },
  });
}
