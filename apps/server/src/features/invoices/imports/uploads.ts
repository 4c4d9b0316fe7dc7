import { unescape } from 'node:querystring';
import { ValidationError } from '@workforce/domain/errors';
import {
  assertUploadLimits,
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_COUNT,
} from '@workforce/domain/invoices/imports/limits';
import type { FastifyRequest } from 'fastify';
import { rejectMalformedUpload } from '../../../http/requestBodies';
import { createQuota, type ReserveQuota } from '../../../quota';
import { withTemporaryFile, type TemporaryFile } from './temporaryFile';

const IDLE_TIMEOUT_MS = 60_000;

/** Above the import's own limits, whose error names them. */
const multipartLimits = {
  fileSize: 2 * MAX_UPLOAD_BYTES,
  files: 10 * MAX_UPLOAD_COUNT,
  parts: 10 * MAX_UPLOAD_COUNT,
};

const withDiskQuota = createQuota('concurrentImportBytes', 10 * MAX_UPLOAD_BYTES);

export interface Upload {
  name: string;
  byteCount: number;
  /** Stops at the end of the upload. */
  readBytes(start: number, end: number): Buffer;
}

/** Yields the name of each file, and then its chunks. */
async function* readParts(request: FastifyRequest): AsyncGenerator<string | Buffer> {
  if (!request.isMultipart()) return;
  const { socket } = request;
  socket.setTimeout(IDLE_TIMEOUT_MS);
  try {
    for await (const part of request.files({ limits: multipartLimits })) {
      // Expo's fetch percent-encodes a file name, as RFC 7578 allows.
      yield unescape(part.filename || part.fieldname);
      yield* part.file;
    }
  } catch (error) {
    rejectMalformedUpload(error as Error);
  } finally {
    socket.setTimeout(0);
    // Discards the rest of a rejected body: a phone reads the response only after sending it all.
    request.raw.unpipe().resume();
  }
}

async function readUploads(
  request: FastifyRequest,
  file: TemporaryFile,
  reserveBytes: ReserveQuota,
): Promise<Upload[]> {
  const parts: { name: string; offset: number }[] = [];
  let totalByteCount = 0;
  for await (const item of readParts(request)) {
    if (typeof item === 'string') {
      parts.push({ name: item, offset: totalByteCount });
    } else {
      totalByteCount += item.length;
      reserveBytes(item.length);
      await file.appendBytes(item);
    }
    assertUploadLimits(parts.length, totalByteCount);
  }
  if (parts.length === 0) {
    throw new ValidationError({ file: { code: 'REQUIRED', detail: 'must be a multipart file' } });
  }

  return parts.map(({ name, offset }, index) => {
    const byteCount = (parts[index + 1]?.offset ?? totalByteCount) - offset;
    const getOffset = (position: number): number => offset + Math.min(position, byteCount);
    return {
      name,
      byteCount,
      readBytes: (start, end) => file.readBytes(getOffset(start), getOffset(end)),
    };
  });
}

/** Runs `work` with the files of a multipart request, of which there is at least one. */
export function withUploads<Result>(
  request: FastifyRequest,
  work: (uploads: Upload[]) => Promise<Result>,
): Promise<Result> {
  return withDiskQuota((reserveBytes) =>
    withTemporaryFile(async (file) => work(await readUploads(request, file, reserveBytes))),
  );
}
