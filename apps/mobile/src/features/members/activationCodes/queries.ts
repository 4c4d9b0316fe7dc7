import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  IssuedActivationCode,
  NewActivationSheet,
  PendingActivationCode,
} from '@workforce/domain/members/activationCodeSchemas';
import { employeeInvitationRule } from '@workforce/domain/members/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi, useHasAccess } from '../../companies/companyContext';

/** Null if the employee has none. Disabled for a user who may not issue codes. */
export function usePendingActivationCode(
  employeeId: string,
): UseQueryResult<PendingActivationCode | null> {
  const { api, companyId } = useCompanyApi();
  const canIssue = useHasAccess(employeeInvitationRule);
  return useQuery({
    queryKey: [companyId, 'activationCodes', { employeeId }],
    meta: { entities: ['invitations'] },
    enabled: canIssue,
    async queryFn() {
      const { items } = await getData(
        api.GET('/companies/{companyId}/activation-codes', {
          params: { path: { companyId }, query: { employeeId } },
        }),
      );
      return items[0] ?? null;
    },
  });
}

/** The result must stay out of the query cache, which is persisted. */
export function useIssueActivationCode(): UseMutationResult<IssuedActivationCode, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (employeeId) =>
      getData(
        api.POST('/companies/{companyId}/activation-codes', {
          params: { path: { companyId } },
          body: { employeeId },
        }),
      ),
  });
}

export function useRevokeActivationCode(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/activation-codes/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useIssueActivationSheet(): UseMutationResult<
  ArrayBuffer,
  Error,
  NewActivationSheet
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/activation-sheets', {
          params: { path: { companyId } },
          body,
          parseAs: 'arrayBuffer',
        }),
      ),
  });
}
