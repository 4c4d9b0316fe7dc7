import type { CompanyContext } from '../../../database/context';

export async function setActiveStatus(context: CompanyContext, employeeId: string): Promise<void> {
  await context.db
    .updateTable('employees')
    .set({ status: 'active' })
    .where('companyId', '=', context.companyId)
    .where('id', '=', employeeId)
    .execute();
}
