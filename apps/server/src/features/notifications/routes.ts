import {
  notificationSettingsSchema,
  pushRegistrationInputSchema,
  pushRegistrationSchema,
} from '@workforce/domain/notifications/schemas';
import { companyParamsSchema, emptyResponseSchema, type Api } from '../../http/api';
import type { Services } from '../../services';
import { deleteRegistration, saveRegistration } from './registrationRepository';
import { getSettings, saveSettings } from './settingsRepository';

export function registerNotificationRoutes(api: Api, services: Services): void {
  api.put('/push-registration', {
    config: { access: 'user' },
    schema: { body: pushRegistrationInputSchema, response: { 200: pushRegistrationSchema } },
    handler: ({ userContext, caller, body }) => saveRegistration(userContext, caller, body),
  });

  // Public, because a phone that signed out offline has erased its session's tokens.
  api.delete('/push-registrations/:id', {
    config: { access: 'public' },
    onRequest: ({ ip }) => services.rateLimiter.consumePoint('accountRequestsPerIp', ip),
    schema: { params: pushRegistrationSchema, response: { 204: emptyResponseSchema } },
    handler: ({ params }) => deleteRegistration(services.db, params.id),
  });

  api.get('/companies/:companyId/notification-settings', {
    config: { access: 'member' },
    schema: { params: companyParamsSchema, response: { 200: notificationSettingsSchema } },
    handler: ({ context }) => getSettings(context),
  });

  api.put('/companies/:companyId/notification-settings', {
    config: { access: 'member' },
    schema: {
      params: companyParamsSchema,
      body: notificationSettingsSchema,
      response: { 200: notificationSettingsSchema },
    },
    handler: ({ context, body }) => saveSettings(context, body),
  });
}
