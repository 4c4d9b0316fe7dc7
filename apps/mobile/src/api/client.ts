import { ProblemError, problemSchema } from '@workforce/domain/errors';
import createClient, { type Client } from 'openapi-fetch';
import type { Observable } from '../device/observable';
import type { paths } from './schema.generated';

const READ_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 60_000;
const MAX_RETRY_COUNT = 3;

/** The largest upload takes 7 minutes at 1 Mbit/s. */
export const UPLOAD_TIMEOUT_SECONDS = 600;

export type ApiClient = Client<paths>;
export type SendRequest = (request: Request) => Promise<Response>;

/** The request got no response from the API, so a write may or may not have been applied. */
export class NetworkError extends Error {}

/** Whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ProblemError)) return true;
  return error.problem.status >= 500 || error.problem.status === 429;
}

/** The `retry` option of a query, or of a mutation that is safe to repeat. */
export function shouldRetryRequest(retryCount: number, error: Error): boolean {
  return isTransientError(error) && retryCount < MAX_RETRY_COUNT;
}

/** Resolves after the last byte. `fetch` resolves at the headers, and a body can then stall. */
async function fetchWholeResponse(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  if (status === 204) return response;
  // React Native's Response does not decode bytes as UTF-8.
  if (headers.get('content-type')?.includes('json')) {
    return new Response(await response.text(), { status, headers });
  }

  // On Android, a broken connection ends the body without an error.
  const bytes = await response.arrayBuffer();
  if (bytes.byteLength < Number(headers.get('content-length'))) {
    throw new Error(`the body ended after ${bytes.byteLength} bytes`);
  }
  return new Response(bytes, { status, headers });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('the request timed out')));
  });
}

/** Gives a request its own timeout. It is a header (RFC 7240), because `Request.clone` keeps those. */
export function createTimeoutHeaders(timeoutSeconds: number): Record<string, string> {
  return { prefer: `wait=${timeoutSeconds}` };
}

function getTimeoutMs({ method, headers }: Request): number {
  const timeoutSeconds = /^wait=(\d+)$/.exec(headers.get('prefer') ?? '')?.[1];
  if (timeoutSeconds) return 1000 * Number(timeoutSeconds);
  return method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

export function createRequestSender(isConnected: Observable<boolean>): SendRequest {
  return async (request) => {
    if (!isConnected.getValue()) throw new NetworkError('the device is offline');

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), getTimeoutMs(request));
    try {
      const { signal } = controller;
      return await Promise.race([fetchWholeResponse(request, signal), rejectOnAbort(signal)]);
    } catch (cause) {
      throw new NetworkError(`${request.method} request failed or timed out`, { cause });
    } finally {
      clearTimeout(timer);
    }
  };
}

export function createApiClient(serverUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({ baseUrl: serverUrl, fetch: sendRequest });
}

export function parseErrorResponse(status: number, body: unknown): ProblemError | NetworkError {
  const problem = problemSchema.safeParse(body);
  if (problem.success) return new ProblemError(problem.data);
  // Any other body comes from a proxy or a captive portal, not from the API.
  return new NetworkError(`status ${status} without a problem body`);
}

/** The body of a successful call. Throws a `ProblemError` or a `NetworkError` otherwise. */
export async function getData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) return data as Data;
  throw parseErrorResponse(response.status, error);
}
