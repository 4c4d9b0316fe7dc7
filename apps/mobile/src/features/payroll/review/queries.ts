import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type {
  EmployeeIssue,
  Review,
  ReviewedEmployee,
} from '@workforce/domain/payroll/review/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi } from '../../companies/companyContext';

const REVIEW_PATH = '/companies/{companyId}/payroll-periods/{id}/review';

// Attendance changes all day, and a review reads every line. It is refetched before Approve.
const entities: Entity[] = [
  'payroll_periods',
  'payroll_lines',
  'employee_identities',
  'pay_group_members',
  'registration_rates',
];

/** Only a calculated period is reviewed. */
export function useReview({ id, status }: PayrollPeriod): UseQueryResult<Review> {
  const { api, companyId } = useCompanyApi();
  return useQuery({
    queryKey: [companyId, 'payrollReview', id],
    meta: { entities },
    enabled: status === 'calculated',
    queryFn: () => getData(api.GET(REVIEW_PATH, { params: { path: { companyId, id } } })),
  });
}

export function useRefreshReview(periodId: string): () => Promise<void> {
  const { companyId } = useCompanyApi();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [companyId, 'payrollReview', periodId] });
}

export function useReviewedEmployees(
  id: string,
  issue: EmployeeIssue,
): PagedQuery<ReviewedEmployee> {
  const { api, companyId } = useCompanyApi();
  const path = { companyId, id, issue };
  return usePagedQuery({
    queryKey: [companyId, 'payrollReview', id, issue],
    meta: { entities },
    fetchPage: (cursor) =>
      getData(api.GET(`${REVIEW_PATH}/{issue}`, { params: { path, query: { cursor } } })),
  });
}
