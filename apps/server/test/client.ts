// Shared by the server's tests and the app's: it needs only `fetch` and TEST_SERVER_URL.

export async function sendRequest(
  method: string,
  path: string,
  body?: unknown,
  accessToken?: string,
) {
  const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
  const response = await fetch(process.env.TEST_SERVER_URL + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
  });
  const hasJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** The body of a successful response. Factories use it, so that a failed setup step says why. */
export async function getBody(pendingResponse: ReturnType<typeof sendRequest>) {
  const { status, body } = await pendingResponse;
  if (status >= 400) throw new Error(`request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A client that acts as `account` under `basePath`, and signs in again when a test moves the clock. */
export function createClient(account?, basePath = '') {
  async function sendAsAccount(method: string, path: string, body?: unknown) {
    const response = await sendRequest(method, basePath + path, body, account?.accessToken);
    if (!account || response.body.code !== 'TOKEN_EXPIRED') return response;

    const { email, username, password } = account;
    Object.assign(
      account,
      await getBody(sendRequest('POST', '/auth/login', { email, username, password })),
    );
    return sendRequest(method, basePath + path, body, account.accessToken);
  }

  return {
    account,
    get: (path: string) => sendAsAccount('GET', path),
    post: (path: string, body?: unknown) => sendAsAccount('POST', path, body),
    put: (path: string, body: unknown) => sendAsAccount('PUT', path, body),
    patch: (path: string, body: unknown) => sendAsAccount('PATCH', path, body),
    delete: (path: string) => sendAsAccount('DELETE', path),
  };
}

export const anonymousClient = createClient();
