import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  NewShiftPattern,
  PatternPreset,
  ShiftPattern,
  ShiftPatternChanges,
} from '@workforce/domain/attendance/schedules/patternSchemas';
import { getData } from '../../../../api/client';
import { fetchAllPages } from '../../../../api/pagedQuery';
import { useLanguage } from '../../../../i18n/useFormatter';
import { useCompanyApi } from '../../../companies/companyContext';

const LIST_PATH = '/companies/{companyId}/shift-patterns';
const RECORD_PATH = '/companies/{companyId}/shift-patterns/{id}';

export function usePatterns(): UseQueryResult<ShiftPattern[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'shiftPatterns'],
    meta: { entities: ['shift_patterns', 'shift_templates'] },
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET(LIST_PATH, { params: { path: { companyId }, query: { cursor } } })),
      ),
  });
}

export function useCreatePattern(): UseMutationResult<ShiftPattern, Error, NewShiftPattern> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({ mutationFn: (body) => getData(api.POST(LIST_PATH, { params, body })) });
}

export function useUpdatePattern(
  id: string,
): UseMutationResult<ShiftPattern, Error, ShiftPatternChanges> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: (body) => getData(api.PATCH(RECORD_PATH, { params, body })) });
}

export function useDeletePattern(id: string): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: () => getData(api.DELETE(RECORD_PATH, { params })) });
}

export function useCreatePresetPattern(): UseMutationResult<ShiftPattern, Error, PatternPreset> {
  const { api, companyId } = useCompanyApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (preset) =>
      getData(
        api.POST('/companies/{companyId}/shift-patterns/from-preset', {
          params: { path: { companyId } },
          body: { preset, language },
        }),
      ),
  });
}
