import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  NewShiftTemplate,
  ShiftTemplate,
  ShiftTemplateChanges,
} from '@workforce/domain/attendance/schedules/templateSchemas';
import { getData } from '../../../../api/client';
import { fetchAllPages } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';

const LIST_PATH = '/companies/{companyId}/shift-templates';
const RECORD_PATH = '/companies/{companyId}/shift-templates/{id}';

export function useTemplates(): UseQueryResult<ShiftTemplate[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'shiftTemplates'],
    meta: { entities: ['shift_templates'] },
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET(LIST_PATH, { params: { path: { companyId }, query: { cursor } } })),
      ),
  });
}

export function useCreateTemplate(): UseMutationResult<ShiftTemplate, Error, NewShiftTemplate> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({ mutationFn: (body) => getData(api.POST(LIST_PATH, { params, body })) });
}

export function useUpdateTemplate(
  id: string,
): UseMutationResult<ShiftTemplate, Error, ShiftTemplateChanges> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: (body) => getData(api.PATCH(RECORD_PATH, { params, body })) });
}

export function useDeleteTemplate(id: string): UseMutationResult<unknown, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: () => getData(api.DELETE(RECORD_PATH, { params })) });
}
