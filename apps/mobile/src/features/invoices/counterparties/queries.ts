import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  Counterparty,
  CounterpartyQuery,
  EditedCounterparty,
  NewCounterparty,
} from '@workforce/domain/invoices/counterparties/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

type CounterpartyFilter = Pick<CounterpartyQuery, 'direction' | 'key' | 'search'>;

export function useCounterparties(
  filter: CounterpartyFilter,
  enabled = true,
): PagedQuery<Counterparty> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'counterparties', filter],
    meta: { entities: ['counterparties'] },
    enabled,
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/counterparties', {
          params: { path: { companyId }, query: { ...filter, cursor } },
        }),
      ),
  });
}

export function useCreateCounterparty(): UseMutationResult<Counterparty, Error, NewCounterparty> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/counterparties', {
          params: { path: { companyId } },
          body,
        }),
      ),
  });
}

export function useChangePaymentTerms(): UseMutationResult<
  EditedCounterparty,
  Error,
  Pick<Counterparty, 'id' | 'paymentTermDays'>
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ id, paymentTermDays }) =>
      getData(
        api.PATCH('/companies/{companyId}/counterparties/{id}', {
          params: { path: { companyId, id } },
          body: { paymentTermDays },
        }),
      ),
  });
}
