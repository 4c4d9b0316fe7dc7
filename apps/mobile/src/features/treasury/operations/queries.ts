import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  NewFee,
  NewReceipt,
  NewTransfer,
} from '@workforce/domain/treasury/transactionSchemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';
import { assertSavedAsSent } from '../assertSavedAsSent';

export function useRecordReceipt(): UseMutationResult<void, Error, NewReceipt> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    async mutationFn(body) {
      const receipt = await getData(api.POST('/companies/{companyId}/receipts', { params, body }));
      assertSavedAsSent(receipt, body);
    },
  });
}

export function useRecordTransfer(): UseMutationResult<void, Error, NewTransfer> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    async mutationFn(body) {
      const transfer = await getData(
        api.POST('/companies/{companyId}/transfers', { params, body }),
      );
      assertSavedAsSent(transfer, { ...body, bankAccountId: body.sourceAccountId });
    },
  });
}

export function useRecordFee(): UseMutationResult<void, Error, NewFee> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    async mutationFn(body) {
      const fee = await getData(api.POST('/companies/{companyId}/fees', { params, body }));
      assertSavedAsSent(fee, body);
    },
  });
}
