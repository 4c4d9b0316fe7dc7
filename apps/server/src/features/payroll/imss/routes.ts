import {
  imssSettingsChangesSchema,
  imssSettingsSchema,
  suaExportSchema,
  suaRequestSchema,
} from '@workforce/domain/payroll/imss/schemas';
import { progressResponseSchema } from '@workforce/domain/payroll/progress/schemas';
import { companyParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { registerIdseRoutes } from './idse/routes';
import { getImssSettings, updateImssSettings } from './settingsRepository';
import { exportSuaFiles, getSuaProgress } from './sua/service';

export function registerImssRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/imss-settings', {
    config: { access: { payroll: 'read' } },
    schema: { params: companyParamsSchema, response: { 200: imssSettingsSchema } },
    handler: ({ context }) => getImssSettings(context),
  });

  api.patch('/companies/:companyId/imss-settings', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: imssSettingsChangesSchema,
      response: { 200: imssSettingsSchema },
    },
    handler: ({ context, body }) => updateImssSettings(context, body),
  });

  api.post('/companies/:companyId/exports/sua', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      body: suaRequestSchema,
      response: { 200: suaExportSchema },
    },
    handler: ({ context, body }) => exportSuaFiles(services, context, body),
  });

  api.get('/companies/:companyId/exports/sua/progress', {
    config: { access: { payroll: 'read' } },
    schema: { params: companyParamsSchema, response: { 200: progressResponseSchema } },
    handler: ({ context }) => getSuaProgress(services, context),
  });

  registerIdseRoutes(api, services);
}
