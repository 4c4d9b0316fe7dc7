import { onboardingSchema } from '@workforce/domain/employees/onboarding/schemas';
import { employeeSchema } from '@workforce/domain/employees/schemas';
import { recordParamsSchema, type Api } from '../../../http/api';
import { activateEmployee, getOnboarding } from './service';

export function registerOnboardingRoutes(api: Api): void {
  api.get('/companies/:companyId/employees/:id/onboarding', {
    config: { access: { employees: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: onboardingSchema } },
    handler: ({ context, params }) => getOnboarding(context, params.id),
  });

  api.post('/companies/:companyId/employees/:id/activate', {
    config: { access: { employees: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: employeeSchema } },
    handler: ({ context, params }) => activateEmployee(context, params.id),
  });
}
