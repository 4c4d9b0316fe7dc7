import { RateLimitError, ProblemError, ValidationError } from '@workforce/domain/errors';
import {
  assertUploadLimits,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_COUNT,
} from '@workforce/domain/invoices/imports/limits';
import type { FastifyRequest } from 'fastify';
import { rejectMalformedUpload } from '../../../http/requestBodies';

/** Uploads stay in memory, so that no unencrypted file reaches the disk. This bounds their sum. */
const MAX_BUFFERED_BYTES = 1.5 * MAX_UPLOAD_BYTES;
const RETRY_AFTER_SECONDS = 15;
const IDLE_TIMEOUT_MS = 60_000;

/** Above the import's own limits, whose error names them. */
const multipartLimits = {
  fileSize: 2 * MAX_UPLOAD_BYTES,
  files: 10 * MAX_UPLOAD_COUNT,
  parts: 10 * MAX_UPLOAD_COUNT,
};

export interface Upload {
  name: string;
  content: Buffer;
}

let bufferedByteCount = 0;

async function readUploads(
  request: FastifyRequest,
  reserveBytes: (byteCount: number) => void,
): Promise<Upload[]> {
  const uploads: Upload[] = [];
  let byteCount = 0;
  try {
    for await (const part of request.files({ limits: multipartLimits })) {
      assertUploadLimits(uploads.length + 1, byteCount);
      const chunks: Buffer[] = [];
      for await (const chunk of part.file) {
        byteCount += chunk.length;
        assertUploadLimits(uploads.length + 1, byteCount);
        reserveBytes(chunk.length);
        chunks.push(chunk);
      }
      uploads.push({ name: part.filename || 'file', content: Buffer.concat(chunks) });
    }
    return uploads;
  } catch (error) {
    // Discards the rest of the body: a phone reads the response only after sending it all.
    request.raw.unpipe().resume();
    if (error instanceof ProblemError) throw error;
    return rejectMalformedUpload(error as Error);
  }
}

/** Runs `work` with the files of a multipart request, of which there is at least one. */
export async function withUploads<Result>(
  request: FastifyRequest,
  work: (uploads: Upload[]) => Promise<Result>,
): Promise<Result> {
  let reservedByteCount = 0;
  function reserveBytes(byteCount: number): void {
    if (bufferedByteCount + byteCount > MAX_BUFFERED_BYTES) {
      throw new RateLimitError('concurrentImports', RETRY_AFTER_SECONDS);
    }
    bufferedByteCount += byteCount;
    reservedByteCount += byteCount;
  }

  try {
    request.socket.setTimeout(IDLE_TIMEOUT_MS);
    const uploads = request.isMultipart() ? await readUploads(request, reserveBytes) : [];
    request.socket.setTimeout(0);
    if (uploads.length === 0) {
      throw new ValidationError({ file: { code: 'REQUIRED', detail: 'must be a multipart file' } });
    }
    return await work(uploads);
  } finally {
    bufferedByteCount -= reservedByteCount;
  }
}
