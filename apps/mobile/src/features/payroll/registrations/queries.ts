import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type {
  DatedRates,
  EmployerRegistration,
  NewRegistration,
  RegistrationChanges,
  RegistrationMove,
} from '@workforce/domain/payroll/registrations/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

const LIST_PATH = '/companies/{companyId}/employer-registrations';
const RECORD_PATH = `${LIST_PATH}/{id}`;
const RATES_PATH = `${RECORD_PATH}/rates/{validFrom}`;

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** The main one first. */
export function useRegistrations(): UseQueryResult<EmployerRegistration[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'employerRegistrations'],
    meta: {
      entities: [
        'companies',
        'employees',
        'employer_registrations',
        'registration_members',
        'registration_rates',
      ],
    },
    queryFn: () => getData(api.GET(LIST_PATH, { params: { path: { companyId } } })),
    select: (page) => page.items,
  });
}

export function useCreateRegistration(): Mutation<NewRegistration> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) => getData(api.POST(LIST_PATH, { params: { path: { companyId } }, body })),
  });
}

export function useUpdateRegistration(id: string): Mutation<RegistrationChanges> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: (body) => getData(api.PATCH(RECORD_PATH, { params, body })) });
}

export function useDeleteRegistration(id: string): Mutation<void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: () => getData(api.DELETE(RECORD_PATH, { params })) });
}

export function useSetRates(id: string): Mutation<DatedRates> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ validFrom, ...body }) =>
      getData(api.PUT(RATES_PATH, { params: { path: { companyId, id, validFrom } }, body })),
  });
}

export function useDeleteRates(id: string): Mutation<LocalDate> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (validFrom) =>
      getData(api.DELETE(RATES_PATH, { params: { path: { companyId, id, validFrom } } })),
  });
}

export function useMoveEmployees(id: string): Mutation<RegistrationMove> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) => getData(api.POST(`${RECORD_PATH}/move-employees`, { params, body })),
  });
}
