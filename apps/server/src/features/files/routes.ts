import { fileExtensions, mimeTypesByExtension } from '@workforce/domain/files/schemas';
import { z } from 'zod';
import { recordParamsSchema, type Api } from '../../http/api';
import type { Services } from '../../services';
import { readSignedFile } from './service';

export function registerFileRoutes(api: Api, services: Services): void {
  api.get('/files/:companyId/:entity/:id.:extension', {
    config: { access: 'public' },
    schema: {
      params: recordParamsSchema.extend({ entity: z.string(), extension: z.enum(fileExtensions) }),
      querystring: z.object({ signature: z.string() }),
    },
    async handler({ params, query }, reply) {
      const content = await readSignedFile(services, params, query.signature);
      reply.headers({
        'content-type': mimeTypesByExtension[params.extension],
        // An XML file must not run scripts on this origin.
        'content-security-policy': "script-src 'none'",
        'x-content-type-options': 'nosniff',
      });
      return content;
    },
  });
}
