import { ApiError } from '@/libs/api/api-error';
import { createQueueRunner } from '@/libs/write-queue/queue-runner';

import { buildReviewWrite, buildVisitWrite } from '../../support/visit-fixtures';

const NETWORK_ERROR = new ApiError('network_unreachable', null);
const VISIT = buildVisitWrite();
const REVIEW = buildReviewWrite('Go early.');

function createRunner() {
  const writes = [VISIT, REVIEW];
  const sendWrite = jest.fn().mockResolvedValue(undefined);
  const onRefused = jest.fn(() => void writes.shift());
  const runner = createQueueRunner({
    getNextWrite: () => writes[0],
    sendWrite,
    onSent: () => void writes.shift(),
    onRefused,
  });
  return { ...runner, writes, sendWrite, onRefused };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('sends each write once and in order when flushed twice', async () => {
  const { flush, sendWrite } = createRunner();

  await Promise.all([flush(), flush()]);

  expect(sendWrite.mock.calls).toEqual([[VISIT], [REVIEW]]);
});

it('doubles the retry delay up to a minute', async () => {
  const { flush, sendWrite } = createRunner();
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  sendWrite.mockImplementation(() => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return Promise.reject(NETWORK_ERROR);
  });

  await flush();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it.each([
  NETWORK_ERROR,
  new ApiError('timeout', null),
  new ApiError('unauthenticated', 401),
  new ApiError('rate_limited', 429),
  new ApiError('internal_error', 500),
  new ApiError('unexpected_response', 403),
  new SyntaxError('A Wi-Fi login page is not JSON'),
])('keeps every write after %s', async (error) => {
  const { flush, sendWrite, writes } = createRunner();
  sendWrite.mockRejectedValue(error);

  await flush();

  expect(writes).toEqual([VISIT, REVIEW]);
});

it('reports a refusal and goes on to the next write', async () => {
  const { flush, sendWrite, onRefused } = createRunner();
  sendWrite.mockRejectedValueOnce(new ApiError('too_far', 403));

  await flush();

  expect(onRefused.mock.calls).toEqual([[VISIT, 'too_far']]);
  expect(sendWrite).toHaveBeenLastCalledWith(REVIEW);
});

it('cuts a long backoff to one second on flushSoon', async () => {
  const { flush, flushSoon, sendWrite, writes } = createRunner();
  sendWrite.mockRejectedValue(NETWORK_ERROR);
  await flush();
  await jest.advanceTimersByTimeAsync(64_000);
  sendWrite.mockResolvedValue(undefined);

  flushSoon();
  await jest.advanceTimersByTimeAsync(1000);

  expect(writes).toEqual([]);
});

it('does not retry after it is stopped', async () => {
  const { flush, stop, sendWrite } = createRunner();
  sendWrite.mockRejectedValue(NETWORK_ERROR);
  await flush();

  stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendWrite).toHaveBeenCalledTimes(1);
});
