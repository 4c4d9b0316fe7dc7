import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { ActivationInput, EmployeeLink } from '@workforce/domain/auth/activationSchemas';
import { getData } from '../../../api/client';
import { COMPANIES_QUERY_KEY } from '../../../api/queryClient';
import { useDevice } from '../../../device/device';
import { createCheckInQueue } from '../../attendance/checkIn/queue/checkInQueue';
import { useCheckInQueue } from '../../attendance/checkIn/queue/queueContext';
import { markCodeRedeemed } from '../redeemedCode';
import { useAuthenticator, useSession } from '../session/sessionContext';
import { getSessionItemKey } from '../session/storedSession';
import { moveQueuedCheckIns } from './moveQueuedCheckIns';

/** Creates the account and signs in to its company. Not a mutation: it runs without a session. */
export function useActivateAccount(): (input: ActivationInput) => Promise<void> {
  const { publicApi, startSession } = useAuthenticator();
  const device = useDevice();
  const store = device.encryptedStore;

  return async (body) => {
    const { link, ...signInResult } = await getData(publicApi.POST('/auth/activate', { body }));
    const userId = signInResult.user.id;
    await markCodeRedeemed(device, body.code);
    await moveQueuedCheckIns(store, link, createCheckInQueue(store, userId));
    await store.setItem(getSessionItemKey(userId, 'selectedCompanyId'), link.companyId);
    await startSession(signInResult, body.password);
  };
}

/** Takes the code, and resolves once the user's companies have been fetched again. */
export function useLinkEmployee(): UseMutationResult<EmployeeLink, Error, string> {
  const { api } = useSession();
  const device = useDevice();
  const queue = useCheckInQueue();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (code) => getData(api.POST('/auth/link-employee', { body: { code } })),
    async onSuccess(link, code) {
      await markCodeRedeemed(device, code);
      await moveQueuedCheckIns(device.encryptedStore, link, queue);
      await queryClient.refetchQueries({ queryKey: COMPANIES_QUERY_KEY });
    },
  });
}
