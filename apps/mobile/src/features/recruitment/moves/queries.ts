import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Move } from '@workforce/domain/recruitment/moves';
import type { Candidate, Reordering } from '@workforce/domain/recruitment/schemas';
import { assertCanMove } from '@workforce/domain/recruitment/stages';
import { getData } from '../../../api/client';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useCompany, useCompanyApi } from '../../companies/companyContext';

/** Stays pending until the lists on screen include the move. */
export function useMoveCandidate(): UseMutationResult<Candidate, Error, Move> {
  const { api, companyId } = useCompanyApi();
  const queryClient = useQueryClient();
  const candidateQueries = { queryKey: [companyId, 'candidates'] };
  return useMutation({
    mutationKey: [companyId, 'moveCandidate'],
    async mutationFn({ candidate, stage, rejectReason }) {
      assertCanMove(candidate, stage);
      return getData(
        api.POST('/companies/{companyId}/candidates/{id}/move', {
          params: { path: { companyId, id: candidate.id } },
          body: { stage, rejectReason },
        }),
      );
    },
    // Joins the refetch that follows every mutation.
    onSuccess: () => queryClient.invalidateQueries(candidateQueries, { cancelRefetch: false }),
    // Another user may have changed the candidate, or only the response was lost.
    onError: () => void queryClient.invalidateQueries(candidateQueries),
  });
}

/** Stays pending until the lists on screen have the new order, and shows a failure itself. */
export function useReorderCandidate(): UseMutationResult<
  unknown,
  Error,
  Reordering & { id: string }
> {
  const { api, companyId } = useCompanyApi();
  const queryClient = useQueryClient();
  const { showMessage } = useFeedback();
  const { translateError } = useErrorTranslator();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      getData(
        api.POST('/companies/{companyId}/candidates/{id}/reorder', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
    onError: (error) => showMessage(translateError(error)),
    onSuccess: () =>
      queryClient.invalidateQueries(
        { queryKey: [companyId, 'candidates'] },
        { cancelRefetch: false },
      ),
  });
}

/** The board draws these over its data. The cache never holds them, so a failure needs no rollback. */
export function usePendingMoves(): Move[] {
  return useMutationState({
    filters: { mutationKey: [useCompany().id, 'moveCandidate'], status: 'pending' },
    select: (mutation) => mutation.state.variables as Move,
  });
}
