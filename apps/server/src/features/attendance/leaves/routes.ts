import { canUploadCertificate } from '@workforce/domain/attendance/leaves/rules';
import {
  leaveDetailSchema,
  leavePeriodSchema,
  leavePreviewSchema,
  leaveQuerySchema,
  leaveReadRule,
  leaveRequestRule,
  leaveSchema,
  newLeaveSchema,
} from '@workforce/domain/attendance/leaves/schemas';
import { ForbiddenError } from '@workforce/domain/errors';
import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { createRecordDownloadUrl } from '../../files/service';
import { createUploadUrl } from '../../files/uploadService';
import { registerVacationBalanceRoutes } from './balanceRoutes';
import { registerLeaveDecisionRoutes } from './decisionRoutes';
import { getLeave, listLeaves } from './repository';
import { getLeaveDetail, previewLeave, requestLeave } from './requestService';

export function registerLeaveRoutes(api: Api, services: Services): void {
  registerLeaveDecisionRoutes(api);
  registerVacationBalanceRoutes(api);

  api.get('/companies/:companyId/leaves', {
    config: { access: leaveReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: leaveQuerySchema,
      response: { 200: createPageSchema(leaveSchema) },
    },
    handler: ({ context, query }) => listLeaves(context, query),
  });

  api.post('/companies/:companyId/leaves', {
    config: { access: leaveRequestRule },
    schema: { params: companyParamsSchema, body: newLeaveSchema, response: { 201: leaveSchema } },
    handler: ({ context, body }) => requestLeave(context, body),
  });

  api.get('/companies/:companyId/leaves/preview', {
    config: { access: leaveRequestRule },
    schema: {
      params: companyParamsSchema,
      querystring: leavePeriodSchema,
      response: { 200: leavePreviewSchema },
    },
    handler: ({ context, query }) => previewLeave(context, query),
  });

  api.get('/companies/:companyId/leaves/:id', {
    config: { access: leaveReadRule },
    schema: { params: recordParamsSchema, response: { 200: leaveDetailSchema } },
    handler: ({ context, params }) => getLeaveDetail(context, params.id),
  });

  api.get('/companies/:companyId/leaves/:id/upload-url', {
    config: { access: leaveRequestRule },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    async handler({ context, caller, params }) {
      if (!canUploadCertificate(context.member, await getLeave(context, params.id))) {
        throw new ForbiddenError(`leave ${params.id} takes no certificate from the caller`);
      }
      return createUploadUrl(services, context, caller, { ...params, entity: 'leaves' });
    },
  });

  api.get('/companies/:companyId/leaves/:id/download-url', {
    config: { access: leaveReadRule },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) =>
      createRecordDownloadUrl(services, context, { ...params, entity: 'leaves' }),
  });
}
