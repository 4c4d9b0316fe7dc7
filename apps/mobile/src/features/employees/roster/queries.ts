import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type { RosterExportQuery, RosterImport } from '@workforce/domain/employees/roster/schemas';
import { SizeLimitError } from '@workforce/domain/errors';
import { MAX_FILE_BYTES } from '@workforce/domain/files/schemas';
import { getData } from '../../../api/client';
import type { PickedFile } from '../../../device/device';
import { useCompanyApi } from '../../companies/companyContext';

export interface RosterUpload {
  file: PickedFile;
  wageValidFrom?: LocalDate;
}

function createUploadForm({ content }: PickedFile): FormData {
  // The server would reject it too, but only after the upload.
  if (content.size > MAX_FILE_BYTES) {
    throw new SizeLimitError('TOO_LARGE', `file size ${content.size} exceeds ${MAX_FILE_BYTES}`);
  }
  const form = new FormData();
  form.append('file', content);
  return form;
}

/** A preview is a mutation too: a query would persist its wages, and upload the file on each refetch. */
export function useUploadRoster({
  dryRun,
}: {
  dryRun: boolean;
}): UseMutationResult<RosterImport, Error, RosterUpload> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ file, wageValidFrom }) =>
      getData(
        api.POST('/companies/{companyId}/employee-imports', {
          params: { path: { companyId }, query: { dryRun: String(dryRun), wageValidFrom } },
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
  });
}

export function useExportRoster(): UseMutationResult<ArrayBuffer, Error, RosterExportQuery> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (query) =>
      getData(
        api.GET('/companies/{companyId}/employee-export', {
          params: { path: { companyId }, query },
          parseAs: 'arrayBuffer',
        }),
      ),
  });
}
