import { createPageSchema, searchQuerySchema } from '@workforce/domain/pagination';
import {
  listedPayGroupSchema,
  newPayGroupSchema,
  payGroupChangesSchema,
  payGroupMemberSchema,
  payGroupMoveSchema,
  payGroupSchema,
} from '@workforce/domain/payroll/payGroups/schemas';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { getMember } from './memberRepository';
import { insertPayGroup, updatePayGroup } from './repository';
import { deletePayGroup, listPayGroupMembers, listPayGroups, moveEmployees } from './service';

export function registerPayGroupRoutes(api: Api): void {
  api.get('/companies/:companyId/pay-groups', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: companyParamsSchema,
      response: { 200: createPageSchema(listedPayGroupSchema) },
    },
    handler: ({ context }) => listPayGroups(context),
  });

  api.post('/companies/:companyId/pay-groups', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newPayGroupSchema,
      response: { 201: payGroupSchema },
    },
    handler: ({ context, body }) => insertPayGroup(context, body),
  });

  api.patch('/companies/:companyId/pay-groups/:id', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: payGroupChangesSchema,
      response: { 200: payGroupSchema },
    },
    handler: ({ context, params, body }) => updatePayGroup(context, params.id, body),
  });

  api.delete('/companies/:companyId/pay-groups/:id', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deletePayGroup(context, params.id),
  });

  api.get('/companies/:companyId/pay-groups/:id/members', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: searchQuerySchema,
      response: { 200: createPageSchema(payGroupMemberSchema) },
    },
    handler: ({ context, params, query }) => listPayGroupMembers(context, params.id, query),
  });

  api.post('/companies/:companyId/pay-groups/:id/members', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: payGroupMoveSchema,
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, params, body }) => moveEmployees(context, params.id, body),
  });

  api.get('/companies/:companyId/employees/:id/pay-group', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: payGroupMemberSchema } },
    handler: ({ context, params }) => getMember(context, params.id),
  });
}
