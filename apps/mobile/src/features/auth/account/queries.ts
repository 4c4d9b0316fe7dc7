import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  DeletionPreview,
  PasswordChange,
  PasswordInput,
  UsernameChange,
} from '@workforce/domain/auth/accountSchemas';
import type { User } from '@workforce/domain/auth/schemas';
import { getData } from '../../../api/client';
import { ALL_COMPANIES } from '../../../api/queryClient';
import { useCheckInQueue } from '../../attendance/checkIn/queue/queueContext';
import { useAuthenticator, useSession } from '../session/sessionContext';

export function useChangePassword(): UseMutationResult<unknown, Error, PasswordChange> {
  const { api, updatePasswordVerifier } = useSession();
  return useMutation({
    mutationFn: (body) => getData(api.POST('/auth/change-password', { body })),
    onSuccess: (_, { newPassword }) => updatePasswordVerifier(newPassword),
  });
}

export function useChangeUsername(): UseMutationResult<User, Error, UsernameChange> {
  const { api } = useSession();
  const { updateUser } = useAuthenticator();
  return useMutation({
    mutationFn: (body) => getData(api.POST('/auth/change-username', { body })),
    onSuccess: updateUser,
  });
}

export function useSignOutOtherDevices(): UseMutationResult<unknown, Error, void> {
  const { api } = useSession();
  return useMutation({ mutationFn: () => getData(api.POST('/auth/logout-other-devices')) });
}

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const { api } = useSession();
  return useQuery({
    queryKey: [ALL_COMPANIES, 'deletionPreview'],
    meta: { entities: ['companies', 'members'] },
    queryFn: () => getData(api.GET('/auth/deletion-preview')),
  });
}

/** Also erases the check-in queue, which signing out keeps. Not a mutation: nothing is refetched. */
export function useDeleteAccount(): (input: PasswordInput) => Promise<void> {
  const { api } = useSession();
  const { signOutDeletedAccount } = useAuthenticator();
  const queue = useCheckInQueue();
  return async (body) => {
    await getData(api.POST('/auth/delete-account', { body }));
    for (const { id } of queue.checkIns.getValue()) await queue.removeCheckIn(id);
    await signOutDeletedAccount();
  };
}
