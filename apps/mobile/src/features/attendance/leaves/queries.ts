import {
  skipToken,
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Leave,
  LeaveDetail,
  LeavePeriod,
  LeavePreview,
  LeaveQuery,
  LeaveShortening,
  NewLeave,
} from '@workforce/domain/attendance/leaves/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export type LeaveFilter = Partial<Omit<LeaveQuery, 'cursor'>>;

export const leaveMeta = {
  entities: ['leaves', 'vacation_adjustments', 'employees'],
} satisfies QueryMeta;

export function useLeaves(filter: LeaveFilter): PagedQuery<Leave> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'leaves', filter],
    meta: leaveMeta,
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/leaves', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useLeave(id: string): UseQueryResult<LeaveDetail> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useQuery({
    queryKey: [companyId, 'leaves', id],
    meta: leaveMeta,
    queryFn: () => getData(api.GET('/companies/{companyId}/leaves/{id}', { params })),
  });
}

export function useLeavePreview(period: LeavePeriod | undefined): UseQueryResult<LeavePreview> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'leavePreview', period],
    meta: { entities: [...leaveMeta.entities, 'shifts', 'holidays'], isPersisted: false },
    gcTime: 0,
    queryFn: period
      ? () =>
          getData(
            api.GET('/companies/{companyId}/leaves/preview', {
              params: { path: { companyId }, query: period },
            }),
          )
      : skipToken,
  });
}

export function useRequestLeave(): UseMutationResult<Leave, Error, NewLeave> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST('/companies/{companyId}/leaves', { params, body })),
  });
}

export function useApproveLeaves(): UseMutationResult<unknown, Error, string[]> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (ids) =>
      getData(api.POST('/companies/{companyId}/leaves/approve', { params, body: { ids } })),
  });
}

export function useRejectLeave(id: string): UseMutationResult<Leave, Error, { reason: string }> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/leaves/{id}/reject', { params, body })),
  });
}

export function useCancelLeave(id: string): UseMutationResult<Leave, Error, { reason?: string }> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/leaves/{id}/cancel', { params, body })),
  });
}

export function useShortenLeave(id: string): UseMutationResult<Leave, Error, LeaveShortening> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/leaves/{id}/shorten', { params, body })),
  });
}
