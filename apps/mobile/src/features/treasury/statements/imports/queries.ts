import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  StatementImport,
  StatementReport,
} from '@workforce/domain/treasury/statements/schemas';
import { getData } from '../../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../../api/pagedQuery';
import { createUploadForm } from '../../../../api/uploadForm';
import type { PickedFile } from '../../../../device/device';
import { useCompanyApi } from '../../../companies/companyContext';

export function useStatementImports(id: string): PagedQuery<StatementImport> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'statementImports', id],
    meta: { entities: ['statement_imports', 'statement_lines'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/bank-accounts/{id}/statement-imports', {
          params: { path: { companyId, id }, query: { cursor } },
        }),
      ),
  });
}

export function useUploadStatement(
  id: string,
  { dryRun }: { dryRun: boolean },
): UseMutationResult<StatementReport, Error, PickedFile> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (file) =>
      getData(
        api.POST('/companies/{companyId}/bank-accounts/{id}/statement-imports', {
          params: { path: { companyId, id }, query: { dryRun: String(dryRun) } },
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
  });
}

export function useUndoImport(): UseMutationResult<unknown, Error, string> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (id) =>
      getData(
        api.DELETE('/companies/{companyId}/statement-imports/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}
