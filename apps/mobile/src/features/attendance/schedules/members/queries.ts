import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  CrewMove,
  ScheduleMember,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { MAX_PAGE_SIZE, type Page } from '@workforce/domain/pagination';
import { getData } from '../../../../api/client';
import { fetchAllPages, usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';

export interface MemberFilter {
  search?: string;
  crewIndex?: number;
}

type FetchMembers = (
  query: MemberFilter & { cursor?: string; limit?: number },
) => Promise<Page<ScheduleMember>>;

function useFetchMembers(id: string): FetchMembers {
  const { api, companyId } = useCompanyApi();
  return (query) =>
    getData(
      api.GET('/companies/{companyId}/schedule-assignments/{id}/members', {
        params: { path: { companyId, id }, query },
      }),
    );
}

export function useScheduleMembers(id: string, filter: MemberFilter): PagedQuery<ScheduleMember> {
  const { companyId } = useCompanyApi();
  const fetchMembers = useFetchMembers(id);
  return usePagedQuery({
    queryKey: [companyId, 'scheduleMembers', id, filter],
    meta: { entities: ['schedule_members', 'employees'] },
    fetchPage: (cursor) => fetchMembers({ ...filter, cursor }),
  });
}

/** For "Select all", which includes the rows that are not loaded. */
export function useFetchMemberIds(id: string): (filter: MemberFilter) => Promise<string[]> {
  const fetchMembers = useFetchMembers(id);
  return async (filter) => {
    const members = await fetchAllPages((cursor) =>
      fetchMembers({ ...filter, cursor, limit: MAX_PAGE_SIZE }),
    );
    return members.map((member) => member.id);
  };
}

export function useChangeMembers(
  id: string,
  action: 'add' | 'remove',
): UseMutationResult<unknown, Error, string[]> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (employeeIds) =>
      getData(
        api.POST(`/companies/{companyId}/schedule-assignments/{id}/${action}-members`, {
          params: { path: { companyId, id } },
          body: { employeeIds },
        }),
      ),
  });
}

export function useMoveMembers(id: string): UseMutationResult<unknown, Error, CrewMove> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/schedule-assignments/{id}/move-members', { params, body }),
      ),
  });
}
