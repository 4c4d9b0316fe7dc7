import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useChangeInvoiceStatus(
  action: 'mark-sent' | 'cancel',
): UseMutationResult<Invoice, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.POST(`/companies/{companyId}/invoices/{id}/${action}`, {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useDeleteDraft(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/invoices/{id}', { params: { path: { companyId, id } } }),
      ),
  });
}

/** The mutation takes the id of the invoice that the credit note reduces. */
export function useApplyCreditNote(id: string): UseMutationResult<Invoice, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (invoiceId) =>
      getData(
        api.POST('/companies/{companyId}/invoices/{id}/apply-credit', {
          params: { path: { companyId, id } },
          body: { invoiceId },
        }),
      ),
  });
}
