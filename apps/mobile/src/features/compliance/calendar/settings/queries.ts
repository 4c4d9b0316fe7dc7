import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  CalendarSettings,
  CalendarSettingsChanges,
} from '@workforce/domain/compliance/calendar/settings';
import { getData } from '../../../../api/client';
import { useCompanyApi } from '../../../companies/companyContext';

const SETTINGS_PATH = '/companies/{companyId}/compliance-settings';

export function useCalendarSettings(): UseQueryResult<CalendarSettings> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'calendarSettings'],
    meta: { entities: ['compliance_settings'] },
    // The form reads its values once, so it must not start from a stale copy.
    gcTime: 0,
    queryFn: () => getData(api.GET(SETTINGS_PATH, { params: { path: { companyId } } })),
  });
}

export function useUpdateCalendarSettings(): UseMutationResult<
  CalendarSettings,
  Error,
  CalendarSettingsChanges
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(api.PATCH(SETTINGS_PATH, { params: { path: { companyId } }, body })),
  });
}
