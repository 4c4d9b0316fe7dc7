import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type { BulkMarkPaid, MarkPaidResult } from '@workforce/domain/invoices/markPaidSchemas';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useMarkInvoicePaid(id: string): UseMutationResult<Invoice, Error, LocalDate> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (date) =>
      getData(
        api.POST('/companies/{companyId}/invoices/{id}/mark-paid', {
          params: { path: { companyId, id } },
          body: { date },
        }),
      ),
  });
}

export function useMarkInvoicesPaid({
  dryRun,
}: {
  dryRun: boolean;
}): UseMutationResult<MarkPaidResult, Error, BulkMarkPaid> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (body) =>
      getData(
        api.POST('/companies/{companyId}/invoices/mark-paid', {
          params: { path: { companyId }, query: { dryRun: String(dryRun) } },
          body,
        }),
      ),
  });
}
