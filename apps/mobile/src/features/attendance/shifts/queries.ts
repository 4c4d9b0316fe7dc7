import {
  skipToken,
  useMutation,
  useQuery,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { WeekPreview } from '@workforce/domain/attendance/results/previewWeeks';
import {
  schedulePreviewRequestSchema,
  type Schedule,
  type ScheduleResult,
  type Shift,
  type ShiftChanges,
} from '@workforce/domain/attendance/shiftSchemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

/** Includes `alerts`, the only event when a status changes because time has passed. */
export const shiftResultMeta = {
  entities: [
    'shifts',
    'check_ins',
    'check_in_reviews',
    'attendance_adjustments',
    'leaves',
    'alerts',
    'plants',
    'employees',
  ],
} satisfies QueryMeta;

/** For a query that reads day results. */
export const dayResultMeta: QueryMeta = {
  entities: [...shiftResultMeta.entities, 'overtime_decisions', 'holidays'],
};

export function useShift(id: string): UseQueryResult<Shift> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'shifts', id],
    meta: shiftResultMeta,
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/shifts/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

/** The weeks that a form's shifts would give, with those already scheduled. Empty until `values` is valid. */
export function useSchedulePreview(values: unknown): WeekPreview[] {
  const body = schedulePreviewRequestSchema.safeParse(values).data;
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  const { data } = useQuery({
    queryKey: [companyId, 'schedulePreview', body],
    meta: { entities: ['shifts'], isPersisted: false },
    queryFn: body
      ? () => getData(api.POST('/companies/{companyId}/shift-schedules/preview', { params, body }))
      : skipToken,
  });
  return data?.weeks ?? [];
}

export function useScheduleShifts(): UseMutationResult<ScheduleResult, Error, Schedule> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/shift-schedules', { params, body })),
  });
}

export function useUpdateShift(id: string): UseMutationResult<Shift, Error, ShiftChanges> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.PATCH('/companies/{companyId}/shifts/{id}', { params, body })),
  });
}

export function useDeleteShift(id: string): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: () => getData(api.DELETE('/companies/{companyId}/shifts/{id}', { params })),
  });
}
