import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Alert,
  AlertFilter,
  AlertGroup,
  AlertQuery,
  BulkResolution,
  BulkResolutionResult,
} from '@workforce/domain/attendance/alertSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';
import { shiftResultMeta } from '../shifts/queries';

export function useAlerts(filter: Omit<AlertQuery, 'limit' | 'cursor'>): PagedQuery<Alert> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'alerts', filter],
    meta: shiftResultMeta,
    enabled: useIsFocused(),
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/alerts', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

/** The ids of every open alert that matches, also beyond the pages that `useAlerts` has loaded. */
export function useOpenAlertGroups(filter: AlertFilter): UseQueryResult<AlertGroup[]> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId }, query: filter };
  return useQuery({
    queryKey: [companyId, 'openAlertGroups', filter],
    meta: { ...shiftResultMeta, isPersisted: false },
    enabled: useIsFocused(),
    queryFn: async () =>
      (await getData(api.GET('/companies/{companyId}/open-alert-groups', { params }))).items,
  });
}

export function useResolveAlerts(): UseMutationResult<BulkResolutionResult, Error, BulkResolution> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/companies/{companyId}/alerts/resolve', { params, body })),
  });
}
