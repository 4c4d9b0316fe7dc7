import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  Assignment,
  AssignmentFields,
  BulkAssignment,
} from '@workforce/domain/projects/assignmentSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export type AssignmentAction = 'assign' | 'unassign';

export function useAssignments(employeeId: string): PagedQuery<Assignment> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'employees', employeeId, 'assignments'],
    meta: { entities: ['project_assignments', 'projects'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/assignments', {
          params: { path: { companyId, id: employeeId }, query: { cursor } },
        }),
      ),
  });
}

export function useSetAssignment(
  employeeId: string,
): UseMutationResult<unknown, Error, AssignmentFields> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ validFrom, projectId }) =>
      getData(
        api.PUT('/companies/{companyId}/employees/{id}/assignments/{validFrom}', {
          params: { path: { companyId, id: employeeId, validFrom } },
          body: { projectId },
        }),
      ),
  });
}

export function useRemoveAssignment(): UseMutationResult<unknown, Error, Assignment> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ employeeId, validFrom }) =>
      getData(
        api.DELETE('/companies/{companyId}/employees/{id}/assignments/{validFrom}', {
          params: { path: { companyId, id: employeeId, validFrom } },
        }),
      ),
  });
}

export function useChangeAssignments(
  projectId: string,
  action: AssignmentAction,
): UseMutationResult<unknown, Error, BulkAssignment> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST(`/companies/{companyId}/projects/{id}/${action}`, {
          params: { path: { companyId, id: projectId } },
          body,
        }),
      ),
  });
}
