import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  AttachmentFormat,
  ExpectedFiles,
} from '@workforce/domain/invoices/attachments/schemas';
import { getData, shouldRetryRequest } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';

export function useExpectedFiles(id: string): UseQueryResult<ExpectedFiles> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'invoices', id, 'expectedFiles'],
    meta: { entities: ['expected_invoice_files'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/invoices/{id}/expected-files', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

interface ExpectedFileChange {
  id: string;
  format: AttachmentFormat;
  isExpected: boolean;
}

export function useSetExpectedFile(): UseMutationResult<unknown, Error, ExpectedFileChange> {
  const { api, companyId } = useCompanyApi();
  const path = '/companies/{companyId}/invoices/{id}/expected-files/{format}';
  return useMutation({
    retry: shouldRetryRequest,
    mutationFn({ id, format, isExpected }) {
      const options = { params: { path: { companyId, id, format } } };
      return getData(isExpected ? api.PUT(path, options) : api.DELETE(path, options));
    },
  });
}
