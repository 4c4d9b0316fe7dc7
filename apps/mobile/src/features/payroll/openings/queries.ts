import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  Opening,
  OpeningImport,
  OpeningTemplateQuery,
} from '@workforce/domain/payroll/openings/schemas';
import { getData } from '../../../api/client';
import { createUploadForm } from '../../../api/uploadForm';
import { useLanguage } from '../../../i18n/useFormatter';
import { useCompanyApi } from '../../companies/companyContext';
import type { SendFile } from '../imports/ImportScreen';

interface OpeningFiles {
  sendFile: SendFile<OpeningImport>;
  fetchTemplate: (query: OpeningTemplateQuery) => Promise<ArrayBuffer>;
}

export function useOpening(id: string): UseQueryResult<{ opening: Opening | null }> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'payrollOpenings', id],
    meta: { entities: ['payroll_openings'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/employees/{id}/payroll-opening', {
          params: { path: { companyId, id } },
        }),
      ),
  });
}

export function useOpeningFiles(): OpeningFiles {
  const { api, companyId } = useCompanyApi();
  const language = useLanguage();
  const path = { companyId };
  return {
    sendFile: (file, dryRun) =>
      getData(
        api.POST('/companies/{companyId}/payroll-opening-imports', {
          params: { path, query: { dryRun: String(dryRun), language } },
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
    fetchTemplate: (query) =>
      getData(
        api.GET('/companies/{companyId}/payroll-opening-template', {
          params: { path, query },
          parseAs: 'arrayBuffer',
        }),
      ),
  };
}
