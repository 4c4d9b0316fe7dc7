import type { ApprovalCounts } from '@workforce/domain/attendance/approvals/schemas';
import type { CompanyScope } from '../overtime/candidateRepository';
import { countPendingProposals } from '../overtime/candidates';
import { countPendingRecords } from './repository';

export async function countApprovals(scope: CompanyScope): Promise<ApprovalCounts> {
  const recordCounts = await countPendingRecords(scope);
  return { ...recordCounts, overtimeProposalCount: await countPendingProposals(scope) };
}
