import { createObservable } from '../device/observable';
import { createRequestSender, createTimeoutHeaders, NetworkError } from './client';

function sendRequest(response, headers = {}) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => response);
  return createRequestSender(createObservable(true))(new Request('http://localhost/', { headers }));
}

afterEach(() => jest.useRealTimers());

it.each([
  ['headers', () => new Promise(() => undefined)],
  ['body', () => new Response(new ReadableStream())],
])('fails when the %s of a GET response take 15 seconds', async (_, createResponse) => {
  jest.useFakeTimers();
  const pendingError = sendRequest(createResponse()).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await pendingError).toBeInstanceOf(NetworkError);
});

it('waits for a request as long as its own timeout', async () => {
  jest.useFakeTimers();
  const response = new Response(null, { status: 204 });
  const lateResponse = new Promise((resolve) => setTimeout(resolve, 599_000, response));
  const pendingResponse = sendRequest(lateResponse, createTimeoutHeaders(600));

  await jest.advanceTimersByTimeAsync(599_000);

  expect(await pendingResponse).toBe(response);
});

it('fails when a file is shorter than its content-length', async () => {
  const response = new Response('a,b', { headers: { 'content-length': '100' } });

  await expect(sendRequest(response)).rejects.toThrow(NetworkError);
});
