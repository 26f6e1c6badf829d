import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { crowdWatch } from './crowd';

test('of a crowd, nobody reads ahead until the server has had time to spare', async () => {
  const isBusyFor = crowdWatch();
  const readersAt = (ms) => [...Array(100).keys()].filter((phone) => !isBusyFor(`${phone}`, ms)).length;
  expect([readersAt(1000), readersAt(2000)]).toEqual([20, 0]);
  await setTimeout(500);
  expect(readersAt(3000)).toBe(20);
});
