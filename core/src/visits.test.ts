import { expect, test } from 'vitest';
import { afterStep, myDay, UNSTARTED } from './visits';

const visit = (id, fields) => ({
  ...UNSTARTED,
  id,
  date: '2026-05-25',
  order: 1,
  lat: 24,
  lng: 46,
  ...fields,
});

test('steps laid twice over a visit change it once', () => {
  const steps = [
    ['check-in', { at: '2026-05-25T05:00:00.000Z', lat: 24.001, lng: 46, accuracyM: 5, photoIds: ['a'] }],
    ['notes', { notes: 'Filter blocked' }],
    ['check-out', { at: '2026-05-25T06:00:00.000Z', photoIds: ['b'], outcome: 'Fixed' }],
  ];
  const replay = (start) => steps.reduce((current, [step, body]) => afterStep(current, step, body), start);
  const once = replay(visit('one'));
  expect(once).toMatchObject({ status: 'done', photoIds: ['a', 'b'], checkInPlace: { distanceM: 111 } });
  expect(replay(once)).toEqual(once);
});

test('My Day holds today in order, after a visit that ran past midnight', () => {
  const known = [
    visit('tenth', { order: 10 }),
    visit('second', { order: 2 }),
    visit('first', { status: 'skipped' }),
    visit('tomorrow', { date: '2026-05-26' }),
    visit('missed', { date: '2026-05-24' }),
  ];
  expect(myDay(known, '2026-05-25').next.id).toBe('second');
  const day = myDay([...known, visit('late', { date: '2026-05-24', status: 'in_progress' })], '2026-05-25');
  expect(day.visits.map(({ id }) => id)).toEqual(['late', 'first', 'second', 'tenth']);
  expect(day.counts).toEqual({ pending: 2, in_progress: 1, done: 0, skipped: 1 });
  expect(day.next.id).toBe('late');
});
