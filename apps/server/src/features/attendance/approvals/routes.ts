import { approvalCountsSchema } from '@workforce/domain/attendance/approvals/schemas';
import { companyParamsSchema, type Api } from '../../../http/api';
import { countApprovals } from './service';

export function registerApprovalRoutes(api: Api): void {
  api.get('/companies/:companyId/approval-counts', {
    config: { access: { attendance: 'read' } },
    schema: { params: companyParamsSchema, response: { 200: approvalCountsSchema } },
    handler: ({ context }) => countApprovals(context),
  });
}
