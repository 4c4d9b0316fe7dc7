import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Alert, AlertQuery, AlertResolution } from '@workforce/domain/attendance/alertSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

export function useAlerts(filter: Omit<AlertQuery, 'limit' | 'cursor'>): PagedQuery<Alert> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'alerts', filter],
    meta: { entities: ['alerts', 'shifts', 'plants', 'employees'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/alerts', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useResolveAlert(id: string): UseMutationResult<Alert, Error, AlertResolution> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/alerts/{id}/resolve', { params, body })),
  });
}
