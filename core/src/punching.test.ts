import { describe, expect, test } from 'vitest';
import { clockStateAt, meaningOfIn } from './clock-state';
import { asciiDigits, signInName } from './digits';
import { distanceBetween, nearestSite } from './geofence';
import { isClockSkewed, syncDelayMin } from './punch';
import { moment, punch, RULES } from './testing/timeline';

describe('geofence', () => {
  const here = { lat: 0, lng: 0, accuracyM: 10 };
  const siteAt = (id, metres, radiusM) => ({
    id,
    name: id,
    lat: metres / 111_194.93,
    lng: 0,
    radiusM,
    active: true,
  });

  test('distances are great-circle', () => {
    expect(
      distanceBetween({ lat: 51.5007, lng: -0.1246 }, { lat: 40.6892, lng: -74.0445 }) / 1000,
    ).toBeCloseTo(5574.8, 0);
  });

  test('a farther site that contains the fix beats a nearer one that does not', () => {
    expect(nearestSite(here, [siteAt('A', 120, 50), siteAt('B', 300, 500)])).toMatchObject({
      site: { id: 'B' },
      inside: true,
    });
  });

  test('outside every site, the nearest is named', () => {
    expect(nearestSite(here, [siteAt('B', 900, 500), siteAt('A', 120, 50)])).toMatchObject({
      site: { id: 'A' },
      inside: false,
    });
  });

  test('accuracy widens the radius', () => {
    expect([59.9, 60.1].map((metres) => nearestSite(here, [siteAt('A', metres, 50)]).inside)).toEqual([
      true,
      false,
    ]);
  });
});

describe('clock state', () => {
  const stateAt = (when, ...punches) => clockStateAt(moment(when), punches, [], RULES);
  const morning = punch('in 2026-05-25 08:00', { projectId: 'A' });

  test('an in is a repeat unless it names another project', () => {
    const state = stateAt('2026-05-25 09:00', morning);
    expect([null, 'A', 'B'].map((projectId) => meaningOfIn(state, projectId))).toEqual([
      'repeat',
      'repeat',
      'switch',
    ]);
  });

  test('past the limit the stay is forgotten, and an in starts anew', () => {
    const state = stateAt('2026-05-26 00:01', morning);
    expect([state.status, meaningOfIn(state)]).toEqual(['forgotten', 'start']);
  });

  test('a punch dated in the future does not jam it', () => {
    expect(stateAt('2026-05-25 09:00', punch('in 2027-01-01 08:00')).status).toBe('out');
    expect(stateAt('2026-05-25 09:00', morning, punch('out 2027-01-01 08:00')).status).toBe('in');
  });
});

describe('clock skew', () => {
  const at = (time) => `2026-05-25T${time}:00.000Z`;

  test.each([
    ['taken at 08:00 and synced at 14:00', { at: at('08:00'), sentAt: at('14:00') }, false],
    ['from a phone 40 minutes slow', { at: at('13:20'), sentAt: at('13:20') }, true],
    [
      'from a phone 5 minutes slow',
      { at: at('13:55'), sentAt: at('13:55'), lastServerTime: at('13:59') },
      false,
    ],
    [
      'dated before the last known server time',
      { at: at('08:00'), sentAt: at('14:00'), lastServerTime: at('09:00') },
      true,
    ],
    [
      'taken while the clock was set back by 5 minutes',
      { at: at('08:00'), sentAt: at('14:00'), lastServerTime: at('08:05') },
      true,
    ],
    ['dated in the future', { at: at('14:05'), sentAt: at('14:00') }, true],
  ])('a punch %s', (_, capture, skewed) => {
    expect(isClockSkewed(capture, Date.parse(at('14:00')))).toBe(skewed);
  });

  test('only a delay of over 10 minutes is shown', () => {
    const delays = ['08:10', '08:11'].map((time) =>
      syncDelayMin({ at: at('08:00'), receivedAt: at(time), source: 'self' }),
    );
    expect(delays).toEqual([0, 11]);
  });
});

test('digits typed in Arabic reach the API as ASCII', () => {
  expect(asciiDigits('١٢٫٥')).toBe('12.5');
  expect(signInName(' Sara٠٧ ')).toBe('sara07');
});
