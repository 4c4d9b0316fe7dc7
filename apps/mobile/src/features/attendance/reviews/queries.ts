import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CheckInReview, ReviewReason } from '@workforce/domain/attendance/reviewSchemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useAcceptCheckIn(
  id: string,
): UseMutationResult<CheckInReview, Error, ReviewReason> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/check-ins/{id}/accept', { params, body })),
  });
}
