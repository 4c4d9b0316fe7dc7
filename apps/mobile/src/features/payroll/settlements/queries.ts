import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type {
  EndedEmployment,
  NewSettlement,
  SettlementOptions,
  SettlementPreview,
} from '@workforce/domain/payroll/settlements/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const EMPLOYEE_PATH = '/companies/{companyId}/employees/{id}';
const OPTIONS_PATH = '/companies/{companyId}/payroll-periods/{id}/settlement';
const SUPPLEMENT_PATH = '/companies/{companyId}/payroll-periods/{id}/prepare-supplement';
const employmentEntities = ['employees', 'past_employments', 'payroll_periods'] as const;

export function usePendingSettlements(): PagedQuery<EndedEmployment> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'pendingSettlements'],
    meta: { entities: [...employmentEntities] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/pending-settlements', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

/** The employee's ended employments, latest first. */
export function useEmployeeSettlements(id: string): UseQueryResult<EndedEmployment[]> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'employeeSettlements', id],
    meta: { entities: [...employmentEntities] },
    queryFn: () =>
      getData(api.GET(`${EMPLOYEE_PATH}/settlements`, { params: { path: { companyId, id } } })),
    select: (page) => page.items,
  });
}

/** While new options are calculated, `data` is the previous preview and `isPlaceholderData` is true. */
export function useSettlementPreview(
  id: string,
  settlement: Omit<NewSettlement, 'id'>,
): UseQueryResult<SettlementPreview> {
  const { api, companyId } = useCompanyApi();
  const query = {
    ...settlement,
    includesServiceIndemnity: String(settlement.includesServiceIndemnity),
    separationPayment: settlement.separationPayment ?? undefined,
    paidThroughDate: settlement.paidThroughDate ?? undefined,
  };
  return useQuery({
    queryKey: [companyId, 'settlementPreview', id, query],
    meta: {
      entities: [
        ...employmentEntities,
        'employee_wages',
        'leaves',
        'vacation_adjustments',
        'payroll_entries',
        'payroll_parameters',
      ],
    },
    queryFn: () =>
      getData(
        api.GET(`${EMPLOYEE_PATH}/settlement-preview`, {
          params: { path: { companyId, id }, query },
        }),
      ),
    placeholderData: keepPreviousData,
  });
}

export function useCreateSettlement(
  id: string,
): UseMutationResult<PayrollPeriod, Error, NewSettlement> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({
    mutationFn: (body) => getData(api.POST(`${EMPLOYEE_PATH}/settlements`, { params, body })),
  });
}

export function useSettlementOptions(id: string): UseQueryResult<SettlementOptions> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'settlementOptions', id],
    meta: { entities: ['payroll_settlements'] },
    queryFn: () => getData(api.GET(OPTIONS_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useUpdateSettlementOptions(
  id: string,
): UseMutationResult<PayrollPeriod, Error, SettlementOptions> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: (body) => getData(api.PUT(OPTIONS_PATH, { params, body })) });
}

export function usePrepareSupplement(id: string): UseMutationResult<PayrollPeriod, Error, void> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId, id } };
  return useMutation({ mutationFn: () => getData(api.POST(SUPPLEMENT_PATH, { params })) });
}
