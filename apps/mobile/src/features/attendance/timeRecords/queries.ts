import type { TimeRecordExport } from '@workforce/domain/attendance/timeRecords/schemas';
import type { SignedUrl } from '@workforce/domain/files/schemas';
import { createTimeoutHeaders, getData } from '../../../api/client';
import { useCompany, useCompanyApi } from '../../companies/companyContext';

const EXPORT_TIMEOUT_SECONDS = 300;

export interface ExportedFile {
  title: string;
  signedUrl: SignedUrl;
  /** On the phone's clock, which may differ from the one that set `expiresAt`. */
  receivedAtMs: number;
}

export function useExportTimeRecord(): (request: TimeRecordExport) => Promise<ExportedFile> {
  const { api, companyId } = useCompanyApi();
  const { rfc } = useCompany();
  return async (body) => {
    const signedUrl = await getData(
      api.POST('/companies/{companyId}/exports/time-record', {
        params: { path: { companyId } },
        headers: createTimeoutHeaders(EXPORT_TIMEOUT_SECONDS),
        body,
      }),
    );
    const title = `registro-de-jornada-${rfc}-${body.startDate}-${body.endDate}`;
    return { title, signedUrl, receivedAtMs: Date.now() };
  };
}
