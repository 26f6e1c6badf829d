import { expect, test } from 'vitest';
import { emptyPlan } from './plan';
import { assignmentRota, clearingRota, copyOfWeek, dutyOn, previewRota, repetitionRota } from './rota';
import { shift } from './testing/timeline';

const EARLY = { ...shift('05:00', '13:00'), id: 'early' };
const DAWN = { ...shift('06:00', '14:00'), id: 'dawn' };
const NIGHT = { ...shift('22:00', '06:00'), id: 'night' };
const SHIFTS = [EARLY, DAWN, NIGHT];
/** Sunday to Saturday. */
const WEEK = { from: '2026-05-24', to: '2026-05-30' };

const finder = (plans) => (_, date) => ({ ...emptyPlan(date), ...plans[date] });
const assigning = ({ id }, offWeekdays = []) =>
  assignmentRota({ ...WEEK, userIds: ['a'], shiftId: id, offWeekdays }, SHIFTS);
const dates = (days) => days.map(({ date }) => date);

test('a preview counts what is made, replaced, on leave and on a holiday', () => {
  const plans = {
    '2026-05-24': { shift: DAWN },
    '2026-05-25': { shift: EARLY },
    '2026-05-26': { isOff: true },
    '2026-05-27': { leave: {} },
    '2026-05-28': { holiday: {} },
    '2026-05-29': { leave: {} },
  };
  const preview = previewRota(assigning(DAWN, [5]), finder(plans));
  expect(preview).toMatchObject({ shifts: 6, offDays: 1, onHolidays: 1, overlaps: [], isComplete: true });
  expect(dates(preview.replaced)).toEqual(['2026-05-25', '2026-05-26']);
  expect(dates(preview.leaveClashes)).toEqual(['2026-05-27']);
  expect(previewRota(clearingRota({ ...WEEK, userIds: ['a'] }), finder(plans)).replaced).toHaveLength(3);
});

test('an overlap with a night shift is found at both ends of the range, and touching is none', () => {
  const neighbours = finder({ '2026-05-23': { shift: NIGHT }, '2026-05-31': { shift: EARLY } });
  expect(dates(previewRota(assigning(EARLY), neighbours).overlaps)).toEqual(['2026-05-24']);
  expect(dates(previewRota(assigning(NIGHT), neighbours).overlaps)).toEqual(['2026-05-31']);
  expect(previewRota(assigning(DAWN), neighbours).overlaps).toEqual([]);
  expect(previewRota(assigning(EARLY, [0]), neighbours).overlaps).toEqual([]);
});

test('a preview says when it could not see every date', () => {
  expect(previewRota(assigning(DAWN), () => undefined)).toMatchObject({ shifts: 7, isComplete: false });
});

test('a copy keeps each duty on its weekday, whichever day the week starts on', () => {
  const fromSaturday = { from: '2026-12-26', to: '2027-01-01' };
  const plans = finder({ '2026-12-26': { shift: NIGHT, leave: {} }, '2027-01-01': { isOff: true } });
  const rota = repetitionRota(copyOfWeek(fromSaturday, 2, ['a'], plans), SHIFTS);
  const duties = ['01-01', '01-02', '01-03', '01-09', '01-15', '01-16'].map((day) =>
    dutyOn(rota, 'a', `2027-${day}`),
  );
  expect(duties).toEqual([null, NIGHT, null, NIGHT, 'off', null]);
  expect(copyOfWeek(WEEK, 1, ['a'], plans).people).toEqual([]);
});
