import { expect, test, vi } from 'vitest';
import { createRefreshingValue } from '../src/refreshing-value.js';

test.for([
  { elapsedMs: 999, loadCount: 1 },
  { elapsedMs: 1000, loadCount: 2 },
])(
  'a second read after $elapsedMs ms makes $loadCount loads in total',
  async ({ elapsedMs, loadCount }) => {
    const loadValue = vi.fn().mockResolvedValue('value');
    const getNow = vi.fn().mockReturnValueOnce(new Date(0)).mockReturnValue(new Date(elapsedMs));
    const getValue = createRefreshingValue(loadValue, getNow);

    await getValue();
    await getValue();

    expect(loadValue).toHaveBeenCalledTimes(loadCount);
  },
);

test('loads again at once after a failed load', async () => {
  const loadValue = vi
    .fn()
    .mockRejectedValueOnce(new Error('load failure'))
    .mockResolvedValue('value');
  const getValue = createRefreshingValue(loadValue, () => new Date(0));

  await expect(getValue()).rejects.toThrow('load failure');

  expect(await getValue()).toBe('value');
});
