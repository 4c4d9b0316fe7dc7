import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import { mapPage } from '@workforce/domain/pagination';
import type {
  EntryBatch,
  EntryChanges,
  EntryFilter,
  EntryPayment,
  PayrollEntry,
} from '@workforce/domain/payroll/entries/schemas';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const ENTRIES_PATH = '/companies/{companyId}/payroll-entries';
const ENTRY_PATH = `${ENTRIES_PATH}/{id}`;

// An entry ends when a period becomes final.
const entities: Entity[] = ['payroll_entries', 'payroll_periods', 'employees'];

export function useEntries(filter: EntryFilter): PagedQuery<PayrollEntry> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payrollEntries', filter],
    meta: { entities },
    fetchPage: (cursor) =>
      getData(
        api.GET(ENTRIES_PATH, { params: { path: { companyId }, query: { ...filter, cursor } } }),
      ),
  });
}

/** Keeps `entry` up to date. It starts from the list's copy, so it opens offline too. */
export function useEntry(entry: PayrollEntry): UseQueryResult<PayrollEntry> {
  const { api, companyId } = useCompanyApi();
  const { id } = entry;
  return useQuery({
    queryKey: [companyId, 'payrollEntries', id],
    meta: { entities },
    queryFn: () => getData(api.GET(ENTRY_PATH, { params: { path: { companyId, id } } })),
    initialData: entry,
    staleTime: 0,
  });
}

export function useEntryPayments(id: string): PagedQuery<EntryPayment & { id: string }> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payrollEntries', id, 'payments'],
    meta: { entities: ['payroll_lines', 'payroll_periods'] },
    async fetchPage(cursor) {
      const params = { path: { companyId, id }, query: { cursor } };
      const page = await getData(api.GET(`${ENTRY_PATH}/payments`, { params }));
      return mapPage(page, (payment) => ({ ...payment, id: payment.lineId }));
    },
  });
}

export function useFetchPaymentLine(): (payment: EntryPayment) => Promise<PayrollLine> {
  const { api, companyId } = useCompanyApi();
  return ({ periodId, lineId }) =>
    getData(
      api.GET('/companies/{companyId}/payroll-periods/{id}/lines/{lineId}', {
        params: { path: { companyId, id: periodId, lineId } },
      }),
    );
}

export function useCreateEntries(): UseMutationResult<PayrollEntry, Error, EntryBatch> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/payroll-entry-batches', {
          params: { path: { companyId } },
          body,
        }),
      ),
  });
}

export function useUpdateEntry(): UseMutationResult<
  PayrollEntry,
  Error,
  EntryChanges & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(api.PATCH(ENTRY_PATH, { params: { path: { companyId, id } }, body })),
  });
}

export function useEndEntry(): UseMutationResult<PayrollEntry, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(api.POST(`${ENTRY_PATH}/end`, { params: { path: { companyId, id } } })),
  });
}

export function useDeleteEntry(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) => getData(api.DELETE(ENTRY_PATH, { params: { path: { companyId, id } } })),
  });
}
