import {
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  NewScheduleAssignment,
  ScheduleAssignment,
  ScheduleAssignmentChanges,
} from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';

const LIST_PATH = '/companies/{companyId}/schedule-assignments';
const RECORD_PATH = '/companies/{companyId}/schedule-assignments/{id}';

const meta: QueryMeta = {
  entities: [
    'schedule_assignments',
    'schedule_members',
    'shift_patterns',
    'shift_templates',
    'employees',
    'plants',
    'projects',
  ],
};

export function useScheduleAssignments(): PagedQuery<ScheduleAssignment> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'scheduleAssignments'],
    meta,
    fetchPage: (cursor) =>
      getData(api.GET(LIST_PATH, { params: { path: { companyId }, query: { cursor } } })),
  });
}

export function useScheduleAssignment(id: string): UseQueryResult<ScheduleAssignment> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'scheduleAssignments', id],
    meta,
    queryFn: () => getData(api.GET(RECORD_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useCreateScheduleAssignment(): UseMutationResult<
  ScheduleAssignment,
  Error,
  NewScheduleAssignment
> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({ mutationFn: (body) => getData(api.POST(LIST_PATH, { params, body })) });
}

export function useUpdateScheduleAssignment(
  id: string,
): UseMutationResult<ScheduleAssignment, Error, ScheduleAssignmentChanges> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: (body) => getData(api.PATCH(RECORD_PATH, { params, body })) });
}

export function useDeleteScheduleAssignment(id: string): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: () => getData(api.DELETE(RECORD_PATH, { params })) });
}
