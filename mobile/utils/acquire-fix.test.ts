import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readPosition } from '@/device/location';
import { acquireFix, SEARCH_MS } from './acquire-fix';

vi.mock('@/device/location', () => ({ locationAccess: async () => 'granted', readPosition: vi.fn() }));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function search(reading) {
  let count = 0;
  readPosition.mockImplementation(async () => ({
    lat: ++count,
    lng: 0,
    accuracyM: 10,
    timestamp: Date.now(),
    ...(await reading(count)),
  }));
  const result = acquireFix();
  await vi.advanceTimersByTimeAsync(SEARCH_MS);
  return result;
}

test('a fix worse than 100 m, or older than 60 s, is read again', async () => {
  const readings = [{ accuracyM: 101 }, { timestamp: Date.now() - 61_000 }, { accuracyM: 100 }];
  expect((await search((count) => readings[count - 1])).fix).toMatchObject({ lat: 3, accuracyM: 100 });
});

test('a phone whose clock is 40 minutes off the satellites still gets a fix', async () => {
  expect((await search(() => ({ timestamp: Date.now() + 2_400_000 }))).fix).toMatchObject({ lat: 2 });
});

test.each([
  ['one old fix, repeated', () => ({ timestamp: 0 })],
  ['a read that never returns', () => new Promise(() => undefined)],
  ['reads that fail', () => Promise.reject(new Error('unavailable'))],
])('%s ends the search with a clear result', async (_, reading) => {
  expect(await search(reading)).toEqual({ problem: 'weak_signal' });
});
