import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { NotificationSettings } from '@workforce/domain/notifications/schemas';
import type { Payslip } from '@workforce/domain/portal/schemas';
import { getData } from '../../api/client';
import { useCompanyApi } from '../companies/companyContext';

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'notificationSettings'],
    meta: { entities: [] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/notification-settings', {
          params: { path: { companyId } },
        }),
      ),
  });
}

export function useSaveNotificationSettings(): UseMutationResult<
  NotificationSettings,
  Error,
  NotificationSettings
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.PUT('/companies/{companyId}/notification-settings', {
          params: { path: { companyId } },
          body,
        }),
      ),
  });
}

export function usePayslip(id: string): UseQueryResult<Payslip> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'payslips', id],
    meta: { entities: [] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/payslips/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}
