import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ProblemError } from '@workforce/domain/errors';
import type {
  Invitation,
  Member,
  MemberChanges,
  MemberQuery,
  NewInvitation,
} from '@workforce/domain/members/schemas';
import { getData } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { useLanguage } from '../../i18n/useFormatter';
import { useCompanyApi } from '../companies/companyContext';

interface MemberPath {
  companyId: string;
  id: string;
}

export function useMembers(kind: MemberQuery['kind'], search: string): PagedQuery<Member> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'members', { kind, search }],
    meta: { entities: ['members', 'memberships'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/members', {
          params: { path: { companyId }, query: { kind, search, cursor } },
        }),
      ),
  });
}

/** A user's access to any company that the caller owns. Null if they are not a member of it. */
export function useMember(path: MemberPath): UseQueryResult<Member | null> {
  const { api } = useCompanyApi();
  return useQuery({
    queryKey: [path.companyId, 'members', path.id],
    meta: { entities: ['members', 'memberships'] },
    queryFn: () =>
      getData(api.GET('/companies/{companyId}/members/{id}', { params: { path } })).catch(
        (error: unknown) => {
          if (error instanceof ProblemError && error.problem.status === 404) return null;
          throw error;
        },
      ),
  });
}

export function useUpdateMember(path: MemberPath): UseMutationResult<Member, Error, MemberChanges> {
  const { api } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.PATCH('/companies/{companyId}/members/{id}', { params: { path }, body })),
  });
}

export function useRemoveMember(path: MemberPath): UseMutationResult<unknown, Error, void> {
  const { api } = useCompanyApi();
  return useMutation({
    mutationFn: () =>
      getData(api.DELETE('/companies/{companyId}/members/{id}', { params: { path } })),
  });
}

export function useInvitations(employeeId?: string): PagedQuery<Invitation> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'invitations', { employeeId }],
    meta: { entities: ['invitations'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/invitations', {
          params: { path: { companyId }, query: { employeeId, cursor } },
        }),
      ),
  });
}

/** `companyId` is the selected company by default. Sending again with a new `id` replaces the invitation. */
export function useCreateInvitation(): UseMutationResult<
  Invitation,
  Error,
  Partial<NewInvitation> & { id: string; email: string }
> {
  const { api, companyId } = useCompanyApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (fields) =>
      getData(api.POST('/auth/invite', { body: { companyId, language, ...fields } })),
  });
}

export function useRevokeInvitation(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/invitations/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
