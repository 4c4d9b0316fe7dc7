import { timeRecordExportSchema } from '@workforce/domain/attendance/timeRecords/schemas';
import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { companyParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { attendanceReadRule } from '../access';
import { exportTimeRecord } from './service';

export function registerTimeRecordRoutes(api: Api, services: Services): void {
  api.post('/companies/:companyId/exports/time-record', {
    // Every batch of the file reads the same snapshot.
    config: { access: attendanceReadRule, isolationLevel: 'repeatable read' },
    schema: {
      params: companyParamsSchema,
      body: timeRecordExportSchema,
      response: { 200: signedUrlSchema },
    },
    handler: ({ context, body }) => exportTimeRecord(services, context, body),
  });
}
