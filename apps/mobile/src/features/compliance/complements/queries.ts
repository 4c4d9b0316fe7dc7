import type {
  MissingComplement,
  MissingComplementQuery,
} from '@workforce/domain/compliance/complements/schemas';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { Page } from '@workforce/domain/pagination';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

type PageRequest = Omit<MissingComplementQuery, 'limit'>;

export function useFetchMissingComplements(): (
  query: PageRequest,
) => Promise<Page<MissingComplement>> {
  const { api, companyId } = useCompanyApi();
  return (query) =>
    getData(
      api.GET('/companies/{companyId}/missing-complements', {
        params: { path: { companyId }, query },
      }),
    );
}

export function useMissingComplements(direction: InvoiceDirection): PagedQuery<MissingComplement> {
  const { companyId } = useCompanyApi();
  const fetchPayments = useFetchMissingComplements();
  return usePagedQuery({
    queryKey: [companyId, 'missingComplements', direction],
    meta: { entities: ['invoices', 'invoice_settlements'] },
    fetchPage: (cursor) => fetchPayments({ direction, cursor }),
  });
}
