import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  ConvertedRecord,
  FigureAccount,
  FigureFilter,
  FigureInvoice,
  FigureTransaction,
  FlowFilter,
} from '@workforce/domain/cfo/listSchemas';
import type { DashboardScope, InvoiceTotal } from '@workforce/domain/cfo/schemas';
import { mapPage, type Page } from '@workforce/domain/pagination';
import { getData } from '../../../api/client';
import { usePagedQuery, useSearchPlaceholder, type PagedQuery } from '../../../api/pagedQuery';
import { ALL_COMPANIES } from '../../../api/queryClient';
import { useSession } from '../../auth/session/sessionContext';
import { cashEntities, invoiceEntities } from '../queries';

/** A record with a key for a list that spans companies. Its own id is unique only within one. */
interface ListItem<Item> {
  id: string;
  record: Item;
}

function mapToListItems<Item extends ConvertedRecord>(page: Page<Item>): Page<ListItem<Item>> {
  return mapPage(page, (record) => ({ id: `${record.companyId}/${record.id}`, record }));
}

export function useFigureInvoices(filter: FigureFilter): PagedQuery<ListItem<FigureInvoice>> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [filter.companyId ?? ALL_COMPANIES, 'figureInvoices', filter],
    meta: { entities: invoiceEntities },
    async fetchPage(cursor) {
      const params = { query: { ...filter, cursor } };
      return mapToListItems(await getData(api.GET('/cfo-dashboard/invoices', { params })));
    },
  });
}

export function useInvoiceTotal(filter: FigureFilter): UseQueryResult<InvoiceTotal> {
  const { api } = useSession();
  const queryKey = [filter.companyId ?? ALL_COMPANIES, 'invoiceTotal', filter];
  return useQuery({
    queryKey,
    meta: { entities: invoiceEntities },
    queryFn: () => getData(api.GET('/cfo-dashboard/invoice-total', { params: { query: filter } })),
    placeholderData: useSearchPlaceholder(queryKey),
  });
}

export function useFigureAccounts(scope: DashboardScope): PagedQuery<ListItem<FigureAccount>> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [scope.companyId ?? ALL_COMPANIES, 'figureAccounts', scope.asOf],
    meta: { entities: cashEntities },
    async fetchPage(cursor) {
      const params = { query: { ...scope, cursor } };
      return mapToListItems(await getData(api.GET('/cfo-dashboard/bank-accounts', { params })));
    },
  });
}

export function useFigureTransactions(filter: FlowFilter): PagedQuery<ListItem<FigureTransaction>> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [filter.companyId ?? ALL_COMPANIES, 'figureTransactions', filter],
    meta: { entities: cashEntities },
    async fetchPage(cursor) {
      const params = { query: { ...filter, cursor } };
      return mapToListItems(await getData(api.GET('/cfo-dashboard/transactions', { params })));
    },
  });
}
