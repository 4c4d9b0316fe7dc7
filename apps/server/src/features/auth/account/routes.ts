import {
  deletionPreviewSchema,
  passwordChangeSchema,
  passwordInputSchema,
  usernameChangeSchema,
} from '@workforce/domain/auth/accountSchemas';
import { userSchema } from '@workforce/domain/auth/schemas';
import { emptyResponseSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { listSoleOwnerships } from './repository';
import { changePassword, changeUsername, deleteAccount, signOutOtherDevices } from './service';

export function registerAccountRoutes(api: Api, services: Services): void {
  api.post('/auth/change-password', {
    config: { access: 'user' },
    schema: { body: passwordChangeSchema, response: { 204: emptyResponseSchema } },
    handler: ({ userContext, caller, body }) => changePassword(services, userContext, caller, body),
  });

  api.post('/auth/change-username', {
    config: { access: 'user' },
    schema: { body: usernameChangeSchema, response: { 200: userSchema } },
    handler: ({ userContext, body }) => changeUsername(services, userContext, body),
  });

  api.post('/auth/logout-other-devices', {
    config: { access: 'user' },
    schema: { response: { 204: emptyResponseSchema } },
    handler: ({ userContext, caller }) => signOutOtherDevices(userContext, caller),
  });

  api.get('/auth/deletion-preview', {
    config: { access: 'user' },
    schema: { response: { 200: deletionPreviewSchema } },
    handler: async ({ userContext }) => ({ soleOwnerships: await listSoleOwnerships(userContext) }),
  });

  api.post('/auth/delete-account', {
    config: { access: 'user' },
    schema: { body: passwordInputSchema, response: { 204: emptyResponseSchema } },
    handler: ({ userContext, body }) => deleteAccount(services, userContext, body.password),
  });
}
