import fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthOf, monthsIn, toInstant, weekOf } from './dates';
import { dateInZone, isTimeZone, momentInZone, timeInZone } from './zone';

test('a midnight that Cairo skips moves forward', () => {
  expect(new Date(momentInZone('2026-04-24', '00:00', 'Africa/Cairo')).toISOString()).toBe(
    '2026-04-23T22:00:00.000Z',
  );
});

test('a time that Cairo repeats means its first passing', () => {
  expect(new Date(momentInZone('2026-10-29', '23:30', 'Africa/Cairo')).toISOString()).toBe(
    '2026-10-29T20:30:00.000Z',
  );
});

test('dates and times agree with Intl in zones with odd offsets', () => {
  const zones = fc.constantFrom(
    'Africa/Cairo',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'America/Los_Angeles',
    'Pacific/Tongatapu',
  );
  fc.assert(
    fc.property(zones, fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2028, 0) }), (timeZone, ms) => {
      expect(`${dateInZone(ms, timeZone)} ${timeInZone(ms, timeZone)}`).toBe(
        new Date(ms).toLocaleString('sv-SE', { timeZone }).slice(0, 16),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('only named zones are accepted', () => {
  expect(['Asia/Riyadh', 'Mars/Olympus', '+03:00'].map(isTimeZone)).toEqual([true, false, false]);
});

test('weeks and months cross the new year', () => {
  expect(weekOf('2027-01-01', 6)).toEqual({ from: '2026-12-26', to: '2027-01-01' });
  expect(monthOf('2027-12-31', 2)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthsIn({ from: '2026-12-31', to: '2027-01-01' }).map(({ from }) => from)).toEqual([
    '2026-12-01',
    '2027-01-01',
  ]);
});

test('instants are spelled as toISOString spells them', () => {
  const moments = fc.integer({ min: Date.UTC(1968, 0), max: Date.UTC(3001, 0) });
  fc.assert(
    fc.property(moments, (ms) => toInstant(ms) === new Date(ms).toISOString()),
    { seed: 1, numRuns: 2000 },
  );
});
