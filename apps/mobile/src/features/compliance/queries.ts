import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComplianceSummary } from '@workforce/domain/compliance/summarySchemas';
import { getData } from '../../api/client';
import { useCompanyApi } from '../companies/companyContext';
import { vatEntities } from './vat/queries';

export function useComplianceSummary(): UseQueryResult<ComplianceSummary> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'complianceSummary'],
    meta: { entities: [...vatEntities, 'tax_filings'] },
    queryFn: () =>
      getData(
        api.GET('/companies/{companyId}/compliance-summary', { params: { path: { companyId } } }),
      ),
  });
}
