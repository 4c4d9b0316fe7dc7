import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import type {
  Dispersal,
  DispersalFile,
  NewDispersalFile,
  PaymentLine,
  PaymentLineChanges,
  PaymentLineQuery,
} from '@workforce/domain/payroll/payments/schemas';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { useCompanyApi } from '../../../companies/companyContext';
import { paymentEntities } from '../queries';

const DISBURSEMENT_PATH = '/companies/{companyId}/payroll-disbursements/{id}';

const entities: Entity[] = [...paymentEntities, 'payment_lines', 'employee_identities'];

export function useDispersal(id: string): UseQueryResult<Dispersal> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'dispersals', id],
    meta: { entities },
    queryFn: () => getData(api.GET(DISBURSEMENT_PATH, { params: { path: { companyId, id } } })),
  });
}

export function usePaymentLines(
  id: string,
  filter: Pick<PaymentLineQuery, 'status' | 'search'>,
): PagedQuery<PaymentLine> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'dispersals', id, 'lines', filter],
    meta: { entities },
    fetchPage: (cursor) =>
      getData(
        api.GET(`${DISBURSEMENT_PATH}/lines`, {
          params: { path: { companyId, id }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useChangePaymentLine(
  id: string,
): UseMutationResult<unknown, Error, PaymentLineChanges> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.PATCH('/companies/{companyId}/payment-lines/{id}', {
          params: { path: { companyId, id } },
          body,
        }),
      ),
  });
}

export function useCreateDispersalFile(
  id: string,
): UseMutationResult<DispersalFile, Error, NewDispersalFile> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST(`${DISBURSEMENT_PATH}/files`, { params: { path: { companyId, id } }, body }),
      ),
  });
}

export function useDiscardDispersalFile(id: string): UseMutationResult<DispersalFile, Error, void> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: () =>
      getData(
        api.POST('/companies/{companyId}/dispersal-files/{id}/discard', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
