import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Adjustment,
  NewAdjustment,
  NewDayAdjustment,
} from '@workforce/domain/attendance/adjustmentSchemas';
import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import { getData } from '../../../api/client';
import { fetchAllPages } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useShiftRecords(
  shiftId: string,
): UseQueryResult<{ checkIns: ListedCheckIn[]; adjustments: Adjustment[] }> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'shiftRecords', shiftId],
    meta: { entities: ['check_ins', 'check_in_reviews', 'attendance_adjustments'] },
    async queryFn() {
      const [checkIns, adjustments] = await Promise.all([
        fetchAllPages((cursor) =>
          getData(
            api.GET('/companies/{companyId}/check-ins', {
              params: { path: { companyId }, query: { shiftId, cursor } },
            }),
          ),
        ),
        fetchAllPages((cursor) =>
          getData(
            api.GET('/companies/{companyId}/shifts/{id}/adjustments', {
              params: { path: { companyId, id: shiftId }, query: { cursor } },
            }),
          ),
        ),
      ]);
      return { checkIns: checkIns.reverse(), adjustments };
    },
  });
}

export function useAdjustShift(id: string): UseMutationResult<Adjustment, Error, NewAdjustment> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/shifts/{id}/adjustments', { params, body })),
  });
}

export function useAdjustDay(): UseMutationResult<Adjustment, Error, NewDayAdjustment> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/day-adjustments', { params, body })),
  });
}
