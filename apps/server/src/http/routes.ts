import { sql } from 'kysely';
import { z } from 'zod';
import { registerAttendanceRoutes } from '../features/attendance/routes';
import { registerAuditRoutes } from '../features/audit/routes';
import { registerAuthRoutes } from '../features/auth/routes';
import { registerCfoRoutes } from '../features/cfo/routes';
import { registerCompanyRoutes } from '../features/companies/routes';
import { registerComplianceRoutes } from '../features/compliance/routes';
import { registerDashboardRoutes } from '../features/dashboard/routes';
import { registerContractRoutes } from '../features/employees/contracts/routes';
import { registerDocumentRoutes } from '../features/employees/documents/routes';
import { registerOnboardingRoutes } from '../features/employees/onboarding/routes';
import { registerRosterRoutes } from '../features/employees/roster/routes';
import { registerEmployeeRoutes } from '../features/employees/routes';
import { registerFileRoutes } from '../features/files/routes';
import { registerInvoiceRoutes } from '../features/invoices/routes';
import { registerInvitationRoutes } from '../features/members/invitations/routes';
import { registerMemberRoutes } from '../features/members/routes';
import { registerNotificationRoutes } from '../features/notifications/routes';
import { registerPayrollRoutes } from '../features/payroll/routes';
import { registerPortalRoutes } from '../features/portal/routes';
import { registerPlantRoutes } from '../features/projects/plants/routes';
import { registerProjectRoutes } from '../features/projects/routes';
import { registerRecruitmentRoutes } from '../features/recruitment/routes';
import { registerTreasuryRoutes } from '../features/treasury/routes';
import type { Services } from '../services';
import type { Api } from './api';

export function registerRoutes(api: Api, services: Services): void {
  api.get('/health', {
    config: { access: 'public' },
    schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    async handler() {
      await sql`select`.execute(services.db);
      return { status: 'ok' } as const;
    },
  });

  api.get('/openapi.json', { config: { access: 'public' }, handler: async () => api.swagger() });

  registerAttendanceRoutes(api, services);
  registerAuditRoutes(api);
  registerAuthRoutes(api, services);
  registerCfoRoutes(api);
  registerCompanyRoutes(api);
  registerComplianceRoutes(api, services);
  registerContractRoutes(api, services);
  registerDashboardRoutes(api);
  registerDocumentRoutes(api, services);
  registerEmployeeRoutes(api);
  registerFileRoutes(api, services);
  registerInvitationRoutes(api, services);
  registerInvoiceRoutes(api, services);
  registerMemberRoutes(api);
  registerNotificationRoutes(api, services);
  registerOnboardingRoutes(api);
  registerPayrollRoutes(api, services);
  registerPlantRoutes(api);
  registerPortalRoutes(api, services);
  registerProjectRoutes(api);
  registerRecruitmentRoutes(api);
  registerRosterRoutes(api);
  registerTreasuryRoutes(api);
}
