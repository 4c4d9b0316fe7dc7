import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  NewFee,
  NewReceipt,
  NewTransfer,
} from '@workforce/domain/treasury/transactionSchemas';
import { getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useRecordReceipt(): UseMutationResult<unknown, Error, NewReceipt> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST('/companies/{companyId}/receipts', { params, body })),
  });
}

export function useRecordTransfer(): UseMutationResult<unknown, Error, NewTransfer> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST('/companies/{companyId}/transfers', { params, body })),
  });
}

export function useRecordFee(): UseMutationResult<unknown, Error, NewFee> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST('/companies/{companyId}/fees', { params, body })),
  });
}
