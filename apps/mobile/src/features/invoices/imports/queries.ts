import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { groupByCategory, type FileCategory } from '@workforce/domain/invoices/imports/categories';
import { assertUploadLimits } from '@workforce/domain/invoices/imports/limits';
import type {
  FileResult,
  ImportProgress,
  InvoiceImport,
} from '@workforce/domain/invoices/imports/schemas';
import { useCallback } from 'react';
import { createTimeoutHeaders, getData, UPLOAD_TIMEOUT_SECONDS } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import type { PickedFile } from '../../../device/device';
import { useDevice } from '../../../device/device';
import { useCompanyApi } from '../../companies/companyContext';

/** No change event tells that a server stopped during an import. */
const PROGRESS_INTERVAL_MS = 1000;

export interface ImportUpload {
  id: string;
  files: PickedFile[];
}

export interface ListedFile extends FileResult {
  id: string;
  category: FileCategory;
}

function getImportQueryKey(companyId: string, importId: string): string[] {
  return [companyId, 'invoiceImport', importId];
}

function createImportForm(files: PickedFile[]): FormData {
  // The server would reject them too, but only after the upload.
  const byteCount = files.reduce((sum, { content }) => sum + content.size, 0);
  assertUploadLimits(files.length, byteCount);

  const form = new FormData();
  for (const { name, content } of files) form.append('file', content, name);
  return form;
}

/** `onError` is also called after the screen has closed. */
export function useUploadInvoices(
  onError: (error: Error) => void,
): UseMutationResult<InvoiceImport, Error, ImportUpload> {
  const { api, companyId } = useCompanyApi();
  const device = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, files }) =>
      device.keepScreenOn(() =>
        getData(
          api.POST('/companies/{companyId}/invoice-imports', {
            params: { path: { companyId }, query: { id } },
            headers: createTimeoutHeaders(UPLOAD_TIMEOUT_SECONDS),
            body: { file: files },
            bodySerializer: () => createImportForm(files),
          }),
        ),
      ),
    onSuccess: (result) =>
      queryClient.setQueryData(getImportQueryKey(companyId, result.id), result),
    onError,
  });
}

export function useInvoiceImports(): PagedQuery<ImportProgress> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'invoiceImports'],
    meta: { entities: ['invoice_imports'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/invoice-imports', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

export function useInvoiceImport<Data = InvoiceImport>(
  id: string,
  select?: (invoiceImport: InvoiceImport) => Data,
): UseQueryResult<Data> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: getImportQueryKey(companyId, id),
    // A report can take megabytes, and never changes.
    meta: { entities: ['invoice_imports'], isPersisted: false },
    queryFn: (): Promise<InvoiceImport> =>
      getData(
        api.GET('/companies/{companyId}/invoice-imports/{id}', {
          params: { path: { companyId, id } },
        }),
      ),
    staleTime: ({ state }) => (state.data?.status === 'completed' ? 'static' : 0),
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_INTERVAL_MS,
    select,
  });
}

/** Those of `selectedCategory` or, without one, all with the problems first. */
export function useImportedFiles(
  importId: string,
  selectedCategory: FileCategory | undefined,
): UseQueryResult<ListedFile[]> {
  const selectFiles = useCallback(
    (invoiceImport: InvoiceImport) =>
      groupByCategory(invoiceImport.files)
        .filter(({ category }) => !selectedCategory || category === selectedCategory)
        .flatMap(({ category, files }) =>
          files.map((file, index) => ({ ...file, category, id: `${category} ${index}` })),
        ),
    [selectedCategory],
  );
  return useInvoiceImport(importId, selectFiles);
}
