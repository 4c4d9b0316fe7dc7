import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ListedPayGroup,
  NewPayGroup,
  PayGroup,
  PayGroupChanges,
  PayGroupMember,
  PayGroupMove,
} from '@workforce/domain/payroll/payGroups/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const GROUPS_PATH = '/companies/{companyId}/pay-groups';
const GROUP_PATH = `${GROUPS_PATH}/{id}`;
const MEMBERS_PATH = `${GROUP_PATH}/members`;

/** The main group first. */
export function usePayGroups(): UseQueryResult<ListedPayGroup[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'payGroups'],
    meta: { entities: ['pay_groups', 'pay_group_members', 'payroll_periods', 'employees'] },
    queryFn: async () =>
      (await getData(api.GET(GROUPS_PATH, { params: { path: { companyId } } }))).items,
  });
}

export function usePayGroupMembers(id: string, search: string): PagedQuery<PayGroupMember> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payGroups', id, 'members', { search }],
    meta: { entities: ['pay_group_members', 'employees'] },
    fetchPage: (cursor) =>
      getData(
        api.GET(MEMBERS_PATH, { params: { path: { companyId, id }, query: { search, cursor } } }),
      ),
  });
}

export function useEmployeePayGroup(id: string): UseQueryResult<PayGroupMember> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'employeePayGroup', id],
    meta: { entities: ['pay_group_members'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/pay-group', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useCreatePayGroup(): UseMutationResult<PayGroup, Error, NewPayGroup> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) => getData(api.POST(GROUPS_PATH, { params: { path: { companyId } }, body })),
  });
}

export function useUpdatePayGroup(): UseMutationResult<
  PayGroup,
  Error,
  PayGroupChanges & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(api.PATCH(GROUP_PATH, { params: { path: { companyId, id } }, body })),
  });
}

export function useDeletePayGroup(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) => getData(api.DELETE(GROUP_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useMoveToPayGroup(): UseMutationResult<
  unknown,
  Error,
  PayGroupMove & { payGroupId: string }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ payGroupId: id, ...body }) =>
      getData(api.POST(MEMBERS_PATH, { params: { path: { companyId, id } }, body })),
  });
}
