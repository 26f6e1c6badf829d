import { expect, test } from 'vitest';
import { tidyAddress } from './server-address';

test.each([
  ['  HTTPS://Clock.Example.com/ ', 'https://clock.example.com'],
  ['clock.example.com', 'https://clock.example.com'],
  ['clock.example.com:443//', 'https://clock.example.com'],
  ['\u200fclock. example.com:٨٤٤٣', 'https://clock.example.com:8443'],
  ['example.com/Attendance/', 'https://example.com/Attendance'],
])('"%s" is %s', (typed, address) => {
  expect(tidyAddress(typed)).toEqual({ address });
});

test.each([
  ['http://clock.example.com', 'not_https'],
  [' HTTP://clock.example.com', 'not_https'],
  ['ftp://clock.example.com', 'not_https'],
  ['https://', 'malformed'],
  ['sara@example.com', 'malformed'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(tidyAddress(typed)).toEqual({ problem });
});
