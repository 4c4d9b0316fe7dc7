import {
  fileExtensions,
  fileFieldsSchema,
  mimeTypesByExtension,
  uploadEntities,
} from '@workforce/domain/files/schemas';
import { z } from 'zod';
import { recordParamsSchema, type Api } from '../../http/api';
import type { Services } from '../../services';
import { readSignedFile } from './service';
import { withUploadBody } from './uploadBody';
import { receiveUpload } from './uploadService';

const signatureQuerySchema = z.object({ signature: z.string() });

export function registerFileRoutes(api: Api, services: Services): void {
  api.get('/files/:companyId/:entity/:id.:extension', {
    config: { access: 'public' },
    schema: {
      params: recordParamsSchema.extend({ entity: z.string(), extension: z.enum(fileExtensions) }),
      querystring: signatureQuerySchema,
    },
    async handler({ params, query }, reply) {
      const { byteCount, content } = await readSignedFile(services, params, query.signature);
      reply.headers({
        'content-type': mimeTypesByExtension[params.extension],
        // Lets a client detect a response that ends early because the file failed authentication.
        'content-length': byteCount,
        // An XML file must not run scripts on this origin.
        'content-security-policy': "script-src 'none'",
        'x-content-type-options': 'nosniff',
      });
      return content;
    },
  });

  api.register(async (uploadScope: Api) => {
    // The handler reads the body as a stream, whatever its declared type.
    uploadScope.removeAllContentTypeParsers();
    uploadScope.addContentTypeParser('*', (_request, _body, done) => done(null));

    uploadScope.put('/uploads/:companyId/:entity/:id', {
      config: { access: 'public' },
      schema: {
        description: "The request body is the file's bytes.",
        params: recordParamsSchema.extend({ entity: z.enum(uploadEntities) }),
        querystring: signatureQuerySchema,
        response: { 200: fileFieldsSchema },
      },
      handler: ({ raw, params, query }) =>
        withUploadBody(raw, (body) => receiveUpload(services, params, query.signature, body)),
    });
  });
}
