import { SizeLimitError, ValidationError } from '@workforce/domain/errors';
import { MAX_FILE_BYTES } from '@workforce/domain/files/schemas';
import type { FastifyRequest } from 'fastify';
import type { Api } from './api';

function omitEmptyFields(body: unknown): unknown {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) return body;
  return Object.fromEntries(
    Object.entries(body).filter(([, value]) => value !== null && value !== ''),
  );
}

/**
 * An action needs no body, also from a client that always sends the JSON content type. In a POST,
 * a null or empty field counts as omitted. In a PATCH, null clears the field.
 */
export function registerJsonParser(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null, undefined);
      return parseJson(request, text, (error, body) =>
        done(error, request.method === 'POST' ? omitEmptyFields(body) : body),
      );
    },
  );
}

export function rejectMalformedUpload(error: Error): never {
  const detail = `the multipart body is malformed: ${error.message}`;
  throw new ValidationError({ file: { code: 'INVALID_VALUE', detail } });
}

/** A `preValidation` hook that makes the multipart file the body, before the transaction begins. */
export async function readUploadedFile(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) return;

  // The plugin's own size error is lost when the limit falls at the end of a chunk.
  const part = await request.file({ throwFileSizeLimit: false }).catch(rejectMalformedUpload);
  const content = await part?.toBuffer().catch(rejectMalformedUpload);
  if (part?.file.truncated) {
    throw new SizeLimitError('TOO_LARGE', `file exceeds ${MAX_FILE_BYTES} bytes`);
  }
  request.body = part ? { [part.fieldname]: content } : {};
}
