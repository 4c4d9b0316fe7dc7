import type { RosterExportQuery } from '@workforce/domain/employees/roster/schemas';
import type { EntryImport } from '@workforce/domain/payroll/entries/import/schemas';
import { getData } from '../../../../api/client';
import { createUploadForm } from '../../../../api/uploadForm';
import { useCompanyApi } from '../../../companies/companyContext';
import type { SendFile } from '../../imports/ImportScreen';

interface EntryFiles {
  sendFile: SendFile<EntryImport>;
  fetchTemplate: (query: RosterExportQuery) => Promise<ArrayBuffer>;
  fetchActiveEntries: (query: RosterExportQuery) => Promise<ArrayBuffer>;
}

export function useEntryFiles(): EntryFiles {
  const { api, companyId } = useCompanyApi();
  const path = { companyId };
  return {
    sendFile: (file, dryRun) =>
      getData(
        api.POST('/companies/{companyId}/payroll-entry-imports', {
          params: { path, query: { dryRun: String(dryRun) } },
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
    fetchTemplate: (query) =>
      getData(
        api.GET('/companies/{companyId}/payroll-entry-template', {
          params: { path, query },
          parseAs: 'arrayBuffer',
        }),
      ),
    fetchActiveEntries: (query) =>
      getData(
        api.GET('/companies/{companyId}/payroll-entry-export', {
          params: { path, query: { ...query, state: 'active' } },
          parseAs: 'arrayBuffer',
        }),
      ),
  };
}
