import type { LocalDate } from '@workforce/domain/calendar';
import type {
  InvoiceExport,
  TransactionExport,
} from '@workforce/domain/compliance/exports/schemas';
import { spreadsheetMimeTypes } from '@workforce/domain/spreadsheets/schemas';
import { useTranslation } from 'react-i18next';
import { getData } from '../../../api/client';
import { useDevice } from '../../../device/device';
import { useLanguage } from '../../../i18n/useFormatter';
import { useCompany, useCompanyApi } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';

export type ExportRequest =
  | { report: 'invoices'; filter: InvoiceExport['filter'] }
  | { report: 'aging'; asOf?: LocalDate }
  | { report: 'transactions'; filter: TransactionExport['filter'] };

/** Builds an XLSX file and opens the share sheet. */
export function useShareExport(): (request: ExportRequest) => Promise<void> {
  const { t } = useTranslation();
  const { api, companyId } = useCompanyApi();
  const { rfc } = useCompany();
  const { files } = useDevice();
  const today = useToday();
  const language = useLanguage();

  return async (request) => {
    const { report, ...selection } = request;
    const content = await getData(
      api.POST(`/companies/{companyId}/exports/${report}`, {
        params: { path: { companyId } },
        body: { ...selection, language },
        parseAs: 'arrayBuffer',
      }),
    );
    const date = (request.report === 'aging' && request.asOf) || today;
    await files.shareFile({
      name: `${t(`compliance.exports.fileNames.${report}`)}-${rfc}-${date}.xlsx`,
      mimeType: spreadsheetMimeTypes.xlsx,
      bytes: new Uint8Array(content),
    });
  };
}
