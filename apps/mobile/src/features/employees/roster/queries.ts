import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { LocalDate } from '@workforce/domain/calendar';
import type { RosterExportQuery, RosterImport } from '@workforce/domain/employees/roster/schemas';
import { getData } from '../../../api/client';
import { createUploadForm } from '../../../api/uploadForm';
import type { PickedFile } from '../../../device/device';
import { useCompanyApi } from '../../companies/companyContext';

export interface RosterUpload {
  file: PickedFile;
  wageValidFrom?: LocalDate;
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
