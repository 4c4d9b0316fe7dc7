import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { XmlInvoiceOptions, XmlPreview } from '@workforce/domain/invoices/attachments/schemas';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import { getData } from '../../../api/client';
import { createUploadForm } from '../../../api/uploadForm';
import type { PickedFile } from '../../../device/device';
import { useCompanyApi } from '../../companies/companyContext';

export function useParseXml(): UseMutationResult<XmlPreview, Error, PickedFile> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: (file) =>
      getData(
        api.POST('/companies/{companyId}/invoices/parse-xml', {
          params: { path: { companyId } },
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
  });
}

export function useCreateInvoiceFromXml(): UseMutationResult<
  Invoice,
  Error,
  XmlInvoiceOptions & { file: PickedFile }
> {
  const { api, companyId } = useCompanyApi();
  return useMutation({
    mutationFn: ({ file, ...query }) =>
      getData(
        api.POST('/companies/{companyId}/invoices/from-xml', {
          params: { path: { companyId }, query },
          body: { file },
          bodySerializer: () => createUploadForm(file),
        }),
      ),
  });
}
