import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import type { LineChanges, LineQuery, PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { LineSbc } from '@workforce/domain/portal/schemas';
import { getData } from '../../../api/client';
import { usePagedQuery, type PagedQuery } from '../../../api/pagedQuery';
import { useCompanyApi, useHasAccess } from '../../companies/companyContext';

const LINES_PATH = '/companies/{companyId}/payroll-periods/{id}/lines';
const LINE_PATH = `${LINES_PATH}/{lineId}`;

// A draft's lines are derived from the roster on each request.
const entities: Entity[] = [
  'payroll_lines',
  'payroll_entered_values',
  'employees',
  'employee_identities',
  'employee_wages',
  'payroll_entries',
];

export function useLines(
  id: string,
  { search = '', filter, concept }: Pick<LineQuery, 'search' | 'filter' | 'concept'> = {},
): PagedQuery<PayrollLine> {
  const { api, companyId } = useCompanyApi();
  const path = { companyId, id };
  return usePagedQuery({
    queryKey: [companyId, 'payrollLines', id, { search, filter, concept }],
    meta: { entities },
    fetchPage: (cursor) =>
      getData(
        api.GET(LINES_PATH, { params: { path, query: { search, filter, concept, cursor } } }),
      ),
  });
}

/** Keeps `line` up to date. It starts from the list's copy, so it opens offline too. */
export function useLine(line: PayrollLine): UseQueryResult<PayrollLine> {
  const { api, companyId } = useCompanyApi();
  const path = { companyId, id: line.periodId, lineId: line.id };
  return useQuery({
    queryKey: [companyId, 'payrollLines', line.periodId, line.id],
    meta: { entities },
    queryFn: () => getData(api.GET(LINE_PATH, { params: { path } })),
    initialData: line,
    staleTime: 0,
  });
}

/** An employee has no payroll level, and reads it from their payslip. */
export function useLineSbc({ id, periodId }: PayrollLine): UseQueryResult<LineSbc> {
  const { api, companyId } = useCompanyApi();
  const canReadPayroll = useHasAccess({ payroll: 'read' });
  return useQuery({
    queryKey: [companyId, 'payrollLines', periodId, id, 'sbc'],
    meta: { entities },
    queryFn: () =>
      canReadPayroll
        ? getData(
            api.GET(`${LINE_PATH}/sbc`, {
              params: { path: { companyId, id: periodId, lineId: id } },
            }),
          )
        : getData(
            api.GET('/companies/{companyId}/payslips/{id}/sbc', {
              params: { path: { companyId, id } },
            }),
          ),
  });
}

export function useFetchLine(id: string): (lineId: string) => Promise<PayrollLine> {
  const { api, companyId } = useCompanyApi();
  return (lineId) => getData(api.GET(LINE_PATH, { params: { path: { companyId, id, lineId } } }));
}

export function useUpdateLine(
  line: PayrollLine,
): UseMutationResult<PayrollLine, Error, LineChanges> {
  const { api, companyId } = useCompanyApi();
  const path = { companyId, id: line.periodId, lineId: line.id };
  return useMutation({
    mutationFn: (body) => getData(api.PATCH(LINE_PATH, { params: { path }, body })),
  });
}
