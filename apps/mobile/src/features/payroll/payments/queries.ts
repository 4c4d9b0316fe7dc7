import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import type { PeriodPayment } from '@workforce/domain/payroll/payments/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

const PERIOD_PATH = '/companies/{companyId}/payroll-periods/{id}';

export const paymentEntities: Entity[] = [
  'payroll_periods',
  'disbursements',
  'paying_accounts',
  'dispersal_files',
];

function getPaymentKey(companyId: string, periodId: string): QueryKey {
  return [companyId, 'payrollPayments', periodId];
}

/** For an approved or closed period. */
export function usePeriodPayment(id: string): UseQueryResult<PeriodPayment> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: getPaymentKey(companyId, id),
    meta: { entities: paymentEntities },
    queryFn: () =>
      getData(api.GET(`${PERIOD_PATH}/payment`, { params: { path: { companyId, id } } })),
  });
}

/** The variable is the amount that the user confirmed. */
export function useRequestPayment(id: string): UseMutationResult<PeriodPayment, Error, string> {
  const { api, companyId } = useCompanyApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (amount) =>
      getData(
        api.POST(`${PERIOD_PATH}/request-payment`, {
          params: { path: { companyId, id }, query: { amount } },
        }),
      ),
    onSuccess: (payment) => queryClient.setQueryData(getPaymentKey(companyId, id), payment),
  });
}
