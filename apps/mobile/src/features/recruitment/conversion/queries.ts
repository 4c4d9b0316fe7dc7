import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Conversion,
  ConvertedEmployee,
  PhoneMatches,
} from '@workforce/domain/recruitment/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

/** `phone` is in E.164. */
export function usePhoneMatches(phone: string): UseQueryResult<PhoneMatches> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'phoneMatches', phone],
    meta: { entities: ['candidates', 'employees'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/phone-matches', {
          params: { path: { companyId }, query: { phone } },
        }),
      ),
    // `recruit` alone receives no change events for employees.
    staleTime: 0,
    gcTime: 0,
  });
}

export function useConvertCandidate(
  id: string,
): UseMutationResult<ConvertedEmployee, Error, Conversion> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/candidates/{id}/convert', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}
