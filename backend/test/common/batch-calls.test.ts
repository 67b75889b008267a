import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { batchCalls } from '../../src/common/batch-calls.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('puts a call that arrives during a batch into the next one', async () => {
  const call = batchCalls(
    (inputs: string[]) => new Promise((resolve) => setTimeout(resolve, 10, inputs.join(''))),
  );
  const results = [call('a')];
  for (const input of ['b', 'c']) {
    await vi.advanceTimersByTimeAsync(1);
    results.push(call(input));
  }
  await vi.runAllTimersAsync();
  expect(await Promise.all(results)).toEqual(['a', 'bc', 'bc']);
});

test('processes the next batch after a failed one', async () => {
  const call = batchCalls(vi.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue(1));
  await expect(call()).rejects.toThrow('Failed');
  expect(await call()).toBe(1);
});

test('processes the next batch although the previous one never ends', async () => {
  const neverSettled = new Promise(() => undefined);
  const call = batchCalls(vi.fn().mockReturnValueOnce(neverSettled).mockResolvedValue(1));
  void call();
  await vi.advanceTimersByTimeAsync(1);
  const result = call();
  await vi.runAllTimersAsync();
  expect(await result).toBe(1);
});
