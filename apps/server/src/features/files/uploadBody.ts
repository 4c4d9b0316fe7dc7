import type { IncomingMessage } from 'node:http';
import { ValidationError } from '@workforce/domain/errors';
import { assertFileSize } from '@workforce/domain/files/schemas';

/** A slow upload may take any time. One that sends nothing for this long is disconnected. */
const IDLE_TIMEOUT_MS = 60_000;

async function* readLimitedBody(request: IncomingMessage): AsyncGenerator<Buffer, void> {
  assertFileSize(Number(request.headers['content-length'] ?? 0));
  let byteCount = 0;
  // Destroying the request would close the socket before an error response is sent.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    assertFileSize(byteCount);
    yield chunk;
  }
}

/** Runs `work` with the request's body as a stream that throws past the file size limit. */
export async function withUploadBody<Result>(
  request: IncomingMessage,
  work: (body: AsyncIterable<Buffer>) => Promise<Result>,
): Promise<Result> {
  request.setTimeout(IDLE_TIMEOUT_MS);
  const body = readLimitedBody(request);
  try {
    return await work(body);
  } catch (error) {
    if (error !== request.errored) throw error;
    const detail = 'the connection closed before the end of the body';
    throw new ValidationError({ file: { code: 'INVALID_VALUE', detail } });
  } finally {
    // Discards the rest of a rejected body: a phone reads the response only after sending it all.
    await body.return();
    request.resume();
  }
}
