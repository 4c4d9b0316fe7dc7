import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Payslip } from '@workforce/domain/portal/schemas';
import { useState } from 'react';
import { createRequestSender, getData, NetworkError } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { useDevice } from '../../device/device';
import { useSession } from '../auth/session/sessionContext';
import { useCompanyApi } from '../companies/companyContext';

export function useOwnPayslips(): PagedQuery<Payslip> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'payslips'],
    meta: { entities: ['payroll_periods'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/payslips', {
          params: { path: { companyId }, query: { cursor } },
        }),
      ),
  });
}

interface PayslipPdf {
  urlQuery: UseQueryResult<string>;
  downloadPdf(): Promise<Uint8Array<ArrayBuffer>>;
}

/** A signed URL expires within minutes, so each viewer and each download requests its own. */
export function usePayslipPdf(id: string): PayslipPdf {
  const { api, companyId } = useCompanyApi();
  const { serverUrl } = useSession();
  const { isConnected, generateUuid } = useDevice();
  const [viewerId] = useState(generateUuid);

  async function fetchUrl(): Promise<string> {
    const { url } = await getData(
      api.GET('/companies/{companyId}/payslips/{id}/pdf-url', {
        params: { path: { companyId, id } },
      }),
    );
    return serverUrl + url;
  }

  async function downloadPdf(): Promise<Uint8Array<ArrayBuffer>> {
    const response = await createRequestSender(isConnected)(new Request(await fetchUrl()));
    if (!response.ok) throw new NetworkError(`download failed with status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  }

  const urlQuery = useQuery({
    queryKey: [companyId, 'payslipPdfUrl', id, viewerId],
    queryFn: fetchUrl,
    // A background refetch would reload the open document.
    staleTime: 'static',
    gcTime: 0,
  });
  return { urlQuery, downloadPdf };
}
