import { createObservable } from '../device/observable';
import { createRequestSender, NetworkError } from './client';

function sendRequest(response) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => response);
  return createRequestSender(createObservable(true))(new Request('http://localhost/'));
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

it('fails when a file is shorter than its content-length', async () => {
  const response = new Response('a,b', { headers: { 'content-length': '100' } });

  await expect(sendRequest(response)).rejects.toThrow(NetworkError);
});
