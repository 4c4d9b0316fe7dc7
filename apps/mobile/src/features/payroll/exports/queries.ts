import type { ExportPart } from '@workforce/domain/payroll/exports/parts';
import { createTimeoutHeaders, getData } from '../../../api/client';
import { useCompanyApi } from '../../companies/companyContext';
import type { FetchDownloadUrl } from '../../files/queries';

const EXPORT_TIMEOUT_SECONDS = 300;

export type ExportName = 'register' | 'payslips';

export function useFetchExportUrl(
  id: string,
  name: ExportName,
  part: ExportPart,
): FetchDownloadUrl {
  const { api, companyId } = useCompanyApi();
  return () =>
    getData(
      api.POST(`/companies/{companyId}/payroll-periods/{id}/exports/${name}`, {
        params: { path: { companyId, id }, query: { part: part.number } },
        headers: createTimeoutHeaders(EXPORT_TIMEOUT_SECONDS),
      }),
    );
}
