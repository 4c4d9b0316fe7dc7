import {
  correctionApprovalSchema,
  correctionDecisionResultSchema,
  correctionQuerySchema,
  correctionRejectionSchema,
  correctionRequestSchema,
  listedCorrectionRequestSchema,
  newCorrectionRequestSchema,
} from '@workforce/domain/attendance/corrections/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { attendanceReadRule } from '../access';
import { addCurrentRecords } from './currentRecords';
import { approveRequests, rejectRequests } from './decisionService';
import { listRequests } from './repository';
import { cancelRequest, requestCorrection } from './requestService';

export function registerCorrectionRoutes(api: Api): void {
  api.get('/companies/:companyId/correction-requests', {
    config: { access: attendanceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: correctionQuerySchema,
      response: { 200: createPageSchema(listedCorrectionRequestSchema) },
    },
    async handler({ context, query }) {
      const { items, nextCursor } = await listRequests(context, query);
      return { items: await addCurrentRecords(context, items), nextCursor };
    },
  });

  api.post('/companies/:companyId/correction-requests', {
    config: { access: 'employee' },
    schema: {
      params: companyParamsSchema,
      body: newCorrectionRequestSchema,
      response: { 201: correctionRequestSchema },
    },
    handler: ({ context, body }) => requestCorrection(context, body),
  });

  api.post('/companies/:companyId/correction-requests/:id/cancel', {
    config: { access: 'employee' },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => cancelRequest(context, params.id),
  });

  api.post('/companies/:companyId/correction-requests/approve', {
    config: { access: { attendance: 'approve' } },
    schema: {
      params: companyParamsSchema,
      body: correctionApprovalSchema,
      response: { 200: correctionDecisionResultSchema },
    },
    handler: ({ context, body }) => approveRequests(context, body),
  });

  api.post('/companies/:companyId/correction-requests/reject', {
    config: { access: { attendance: 'approve' } },
    schema: {
      params: companyParamsSchema,
      body: correctionRejectionSchema,
      response: { 200: correctionDecisionResultSchema },
    },
    handler: ({ context, body }) => rejectRequests(context, body),
  });
}
