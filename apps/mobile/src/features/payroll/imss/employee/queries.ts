import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type { VariableWage } from '@workforce/domain/employees/sbcSchemas';
import type { ImssProfile } from '@workforce/domain/payroll/imss/profileSchemas';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';

const EMPLOYEE_PATH = '/companies/{companyId}/employees/{id}';
const WAGES_PATH = `${EMPLOYEE_PATH}/variable-wages`;
const SUSPENSION_PATH = `${EMPLOYEE_PATH}/infonavit-suspension`;

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export function useSaveImssProfile(id: string): Mutation<ImssProfile> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) => getData(api.PUT(`${EMPLOYEE_PATH}/imss-profile`, { params, body })),
  });
}

/** The latest first. */
export function useVariableWages(id: string): PagedQuery<VariableWage> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'employees', id, 'variableWages'],
    meta: { entities: ['variable_wages'] },
    fetchPage: (cursor) =>
      getData(api.GET(WAGES_PATH, { params: { path: { companyId, id }, query: { cursor } } })),
  });
}

export function useSetVariableWage(id: string): Mutation<VariableWage> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ bimesterStart, ...body }) => {
      const params = { path: { companyId, id, bimesterStart } };
      return getData(api.PUT(`${WAGES_PATH}/{bimesterStart}`, { params, body }));
    },
  });
}

export function useDeleteVariableWage(id: string): Mutation<LocalDate> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (bimesterStart) => {
      const params = { path: { companyId, id, bimesterStart } };
      return getData(api.DELETE(`${WAGES_PATH}/{bimesterStart}`, { params }));
    },
  });
}

/** A null date withdraws the suspension. */
export function useSetSuspension(id: string): Mutation<LocalDate | null> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (date) =>
      date === null
        ? getData(api.DELETE(SUSPENSION_PATH, { params }))
        : getData(api.PUT(SUSPENSION_PATH, { params, body: { date } })),
  });
}
