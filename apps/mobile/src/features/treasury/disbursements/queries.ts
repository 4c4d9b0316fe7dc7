import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Disbursement,
  DisbursementPayment,
  DisbursementQuery,
  DisbursementSummary,
  NewDisbursement,
  PayrollPayable,
} from '@workforce/domain/treasury/disbursementSchemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';
import { assertSavedAsSent } from '../assertSavedAsSent';

const DISBURSEMENTS_PATH = '/companies/{companyId}/disbursements';
const DISBURSEMENT_PATH = `${DISBURSEMENTS_PATH}/{id}`;

type DisbursementMutation<Variables> = UseMutationResult<Disbursement, Error, Variables>;

function getDisbursementKey(companyId: string, id: string): QueryKey {
  return [companyId, 'disbursements', id];
}

export function useDisbursements(
  filter: Pick<DisbursementQuery, 'search' | 'status'>,
): PagedQuery<DisbursementSummary> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'disbursements', filter],
    meta: { entities: ['disbursements', 'bank_transactions', 'listed_taxpayers'] },
    fetchPage: (cursor) =>
      getData(
        api.GET(DISBURSEMENTS_PATH, {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useDisbursement(id: string): UseQueryResult<Disbursement> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: getDisbursementKey(companyId, id),
    meta: { entities: ['disbursements', 'bank_transactions', 'invoices', 'listed_taxpayers'] },
    queryFn: () => getData(api.GET(DISBURSEMENT_PATH, { params: { path: { companyId, id } } })),
  });
}

export function usePayrollPayables(): PagedQuery<PayrollPayable> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payrollPayables'],
    meta: { entities: ['payroll_periods', 'disbursements', 'bank_transactions'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/payroll-payables', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

/** Caches the returned disbursement, so that its buttons never offer the action that just finished. */
function useDisbursementMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Disbursement>,
): DisbursementMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (disbursement) =>
      queryClient.setQueryData(
        getDisbursementKey(disbursement.companyId, disbursement.id),
        disbursement,
      ),
  });
}

export function useRequestDisbursement(): DisbursementMutation<NewDisbursement> {
  const { api, companyId } = useCompanyApi();
  return useDisbursementMutation(async (body) => {
    const params = { path: { companyId } };
    const disbursement = await getData(api.POST(DISBURSEMENTS_PATH, { params, body }));
    assertSavedAsSent(disbursement, body);
    return disbursement;
  });
}

export function useApproveDisbursement(id: string): DisbursementMutation<void> {
  const { api, companyId } = useCompanyApi();
  return useDisbursementMutation(() =>
    getData(api.POST(`${DISBURSEMENT_PATH}/approve`, { params: { path: { companyId, id } } })),
  );
}

export function useRejectDisbursement(id: string): DisbursementMutation<{ reason: string }> {
  const { api, companyId } = useCompanyApi();
  return useDisbursementMutation((body) =>
    getData(api.POST(`${DISBURSEMENT_PATH}/reject`, { params: { path: { companyId, id } }, body })),
  );
}

export function usePayDisbursement(id: string): DisbursementMutation<DisbursementPayment> {
  const { api, companyId } = useCompanyApi();
  return useDisbursementMutation((body) =>
    getData(api.POST(`${DISBURSEMENT_PATH}/pay`, { params: { path: { companyId, id } }, body })),
  );
}
