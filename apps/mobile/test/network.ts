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

/** The next request to a matching URL reaches the server, and then fails as a timeout does. */
export function loseNextResponse(urlPattern: RegExp) {
  const sendRequest = globalThis.fetch;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    const response = await sendRequest(request, options);
    if (!urlPattern.test(request.url ?? request)) return response;
    spy.mockRestore();
    throw new Error('The operation was aborted.');
  });
}

/** Delays the requests to matching URLs until the returned function is called. */
export function holdRequests(urlPattern: RegExp) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    // The factories pass a string, and are not delayed.
    if (request.url && urlPattern.test(request.url)) await released;
    return sendRequest(request, options);
  });
  return releaseRequests;
}
