import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PtuParticipant, PtuSettings } from '@workforce/domain/payroll/ptu/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const PARTICIPANTS_PATH = '/companies/{companyId}/ptu/{year}/participants';

export function usePtuParticipants(year: number, search: string): PagedQuery<PtuParticipant> {
  const { api, companyId } = useCompanyApi();
  const path = { companyId, year };
  return usePagedQuery({
    queryKey: [companyId, 'ptuParticipants', year, { search }],
    meta: { entities: ['ptu_settings', 'employees', 'employee_wages', 'payroll_openings'] },
    fetchPage: (cursor) =>
      getData(api.GET(PARTICIPANTS_PATH, { params: { path, query: { cursor, search } } })),
  });
}

export function useSavePtuSettings(
  year: number,
  id: string,
): UseMutationResult<PtuParticipant, Error, PtuSettings> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, year, id } };
  return useMutation({
    mutationFn: (body) => getData(api.PUT(`${PARTICIPANTS_PATH}/{id}`, { params, body })),
  });
}
