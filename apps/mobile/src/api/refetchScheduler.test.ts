import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './queryClient';
import { createRefetchScheduler } from './refetchScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** A plain query and a list with three loaded pages, both observed. Requests take `latencyMs`. */
async function observeQueries(latencyMs = 50) {
  const queryClient = createQueryClient();
  const requests = [];
  async function sendRequest(name) {
    const sentAt = Date.now();
    requests.push({ name, sentAt });
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return { sentAt };
  }

  const summary = new QueryObserver(queryClient, {
    queryKey: ['summary'],
    queryFn: () => sendRequest('summary'),
  });
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey: ['list'],
    queryFn: ({ pageParam }) => sendRequest(`page${pageParam}`),
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
  });
  summary.subscribe(() => undefined);
  list.subscribe(() => undefined);
  for (let pageCount = 1; pageCount < 3; pageCount += 1) {
    await jest.advanceTimersByTimeAsync(latencyMs);
    void list.fetchNextPage();
  }
  await jest.advanceTimersByTimeAsync(latencyMs);
  requests.length = 0;
  return { scheduler: createRefetchScheduler(queryClient), summary, list, requests };
}

/** 5,000 changes in 10 seconds. */
async function sendBurst(scheduler) {
  for (let index = 0; index < 5000; index += 1) {
    scheduler.scheduleRefetch();
    jest.advanceTimersByTime(2);
    if (index % 5 === 0) await jest.advanceTimersByTimeAsync(0);
  }
}

it.each(['summary', 'page1', 'page2', 'page3'])(
  'requests %s once every 2 seconds during a burst, and once after it',
  async (name) => {
    const { scheduler, requests } = await observeQueries();
    const burstStart = Date.now();

    await sendBurst(scheduler);
    await jest.advanceTimersByTimeAsync(60_000);

    const intervalIndexes = requests
      .filter((request) => request.name === name)
      .map(({ sentAt }) => Math.floor((sentAt - burstStart) / 2000));
    expect(intervalIndexes).toEqual([0, 1, 2, 3, 4, 5]);
  },
);

it('waits for the interval after a trailing refetch too', async () => {
  const { scheduler, requests } = await observeQueries();
  const start = Date.now();

  for (const delayMs of [100, 2000, 5000]) {
    scheduler.scheduleRefetch();
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  const summaryRequests = requests.filter(({ name }) => name === 'summary');
  expect(summaryRequests.map(({ sentAt }) => sentAt - start)).toEqual([0, 2000, 4000]);
});

it('lets a list that takes over 2 seconds finish during a burst', async () => {
  const { scheduler, list } = await observeQueries(900);
  const burstStart = Date.now();

  await sendBurst(scheduler);

  expect(list.getCurrentResult().data.pages[2].sentAt).toBeGreaterThan(burstStart);
});

it('refetches a query that was in flight when the change arrived', async () => {
  const { scheduler, summary } = await observeQueries();
  void summary.refetch();
  await jest.advanceTimersByTimeAsync(10);
  const changedAt = Date.now();

  scheduler.scheduleRefetch();
  await jest.advanceTimersByTimeAsync(3000);

  expect(summary.getCurrentResult().data.sentAt).toBeGreaterThan(changedAt);
});

it('does not cancel the loading of the next page', async () => {
  const { scheduler, list } = await observeQueries();
  void list.fetchNextPage();

  scheduler.scheduleRefetch();
  await jest.advanceTimersByTimeAsync(3000);

  expect(list.getCurrentResult().data.pages).toHaveLength(4);
});
