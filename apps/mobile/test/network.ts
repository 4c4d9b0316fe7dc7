/** Makes requests to matching URLs fail as a timeout does, until the test ends. Returns their list. */
export function failRequests(urlPattern: RegExp) {
  const failedRequests = [];
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    if (!urlPattern.test(request.url ?? request)) return sendRequest(request, options);
    failedRequests.push(request);
    throw new Error('The operation was aborted.');
  });
  return failedRequests;
}
