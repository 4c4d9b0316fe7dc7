import {
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CalendarMonth,
  Filing,
  FilingChanges,
  NewFiling,
  Obligation,
  ObligationKey,
  UpcomingObligations,
} from '@workforce/domain/compliance/calendar/schemas';
import type { Month } from '@workforce/domain/compliance/months';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const meta: QueryMeta = { entities: ['tax_filings', 'compliance_settings', 'companies'] };

export function useUpcomingObligations(): UseQueryResult<UpcomingObligations> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'obligations', 'upcoming'],
    meta,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/upcoming-obligations', { params: { path: { companyId } } }),
      ),
  });
}

export function useOverdueObligations(): PagedQuery<Obligation> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'obligations', 'overdue'],
    meta,
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/overdue-obligations', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

export function useCalendarMonth(month: Month): UseQueryResult<CalendarMonth> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'obligations', { month }],
    meta,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/tax-calendar', {
          params: { path: { companyId }, query: { month } },
        }),
      ),
  });
}

export function useObligation({ kind, periodStart }: ObligationKey): UseQueryResult<Obligation> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'obligations', kind, periodStart],
    meta,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/obligations/{kind}/{periodStart}', {
          params: { path: { companyId, kind, periodStart } },
        }),
      ),
  });
}

export function useCreateFiling(): UseMutationResult<Filing, Error, NewFiling> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/tax-filings', { params: { path: { companyId } }, body }),
      ),
  });
}

export function useUpdateFiling(id: string): UseMutationResult<Filing, Error, FilingChanges> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.PATCH('/companies/{companyId}/tax-filings/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}

export function useDeleteFiling(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/tax-filings/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
