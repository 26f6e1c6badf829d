import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, datesIn, HOUR_MS, monthOf, weekdayOf } from './dates';
import { layOutDay } from './day-layout';
import { emptyPlan } from './plan';
import {
  changedDates,
  monthRows,
  nextShift,
  periodRange,
  rememberPlans,
  shortShiftNames,
  stepDate,
  totalPlans,
} from './schedule-view';
import { coverOn, headCount } from './team-cover';
import { daysOf, moment, RULES, shift } from './testing/timeline';

const MORNING = { ...shift('08:00', '17:00', 60), id: 'morning' };
const NIGHT = { ...shift('22:00', '06:00'), id: 'night' };
const CAIRO = 'Africa/Cairo';
const plan = (date, fields) => ({ ...emptyPlan(date), ...fields });

describe('the calendar', () => {
  test.each([
    ['2026-02-10', 0, 28, 4],
    ['2026-02-10', 1, 28, 5],
    ['2028-02-29', 6, 29, 5],
    ['2026-11-30', 1, 30, 6],
    ['2027-01-01', 0, 31, 6],
    ['2027-01-01', 6, 31, 6],
    ['2027-01-01', 1, 31, 5],
  ])('%s with weeks from day %i has %i days in %i rows', (date, weekStart, days, rows) => {
    expect(monthRows(date, weekStart).flat().filter(Boolean)).toHaveLength(days);
    expect(monthRows(date, weekStart)).toHaveLength(rows);
  });

  test('every date of any month stands once, under its weekday', () => {
    const holds = (offset, weekStart) => {
      const date = addDays('2020-01-01', offset);
      const cells = monthRows(date, weekStart).flat();
      expect(cells.filter(Boolean)).toEqual(datesIn(monthOf(date)));
      expect(cells.every((cell, index) => !cell || weekdayOf(cell) === (weekStart + index) % 7)).toBe(true);
    };
    fc.assert(fc.property(fc.nat(5000), fc.nat(6), holds), { seed: 5 });
  });

  test.each([
    [6, '2026-12-26', '2027-01-01'],
    [0, '2026-12-27', '2027-01-02'],
    [1, '2026-12-28', '2027-01-03'],
  ])('a week from day %i runs across New Year', (weekStart, from, to) => {
    expect(periodRange('week', '2027-01-01', weekStart)).toEqual({ from, to });
  });

  test('stepping by a month never skips one', () => {
    expect(stepDate('month', '2028-01-31', 1)).toBe('2028-02-29');
    expect(stepDate('month', '2027-03-31', -1)).toBe('2027-02-28');
    expect(stepDate('month', '2026-12-15', 1)).toBe('2027-01-15');
  });
});

describe('totals', () => {
  test('holidays and leave are not shifts, and a half day halves the hours', () => {
    const plans = [
      plan('2026-05-24', { shift: MORNING }),
      plan('2026-05-25', { shift: MORNING, leave: { halfDay: true } }),
      plan('2026-05-26', { shift: MORNING, leave: { halfDay: false } }),
      plan('2026-05-27', { shift: MORNING, holiday: {} }),
      plan('2026-05-28', { isOff: true }),
      plan('2026-05-29'),
    ];
    expect(totalPlans(plans, CAIRO)).toEqual({
      shifts: 2,
      offDays: 1,
      holidays: 1,
      leaveDays: 1.5,
      scheduledMin: 720,
    });
    expect(nextShift(plans, moment('2026-05-24 08:01', CAIRO), CAIRO).date).toBe('2026-05-25');
    expect(nextShift(plans, moment('2026-05-25 08:01', CAIRO), CAIRO)).toBeNull();
  });

  test.each([
    ['2026-10-29', 540],
    ['2026-04-23', 420],
  ])('a night from %s in Cairo is %i minutes, counted once', (date, scheduledMin) => {
    const plans = [plan(date, { shift: NIGHT }), plan(addDays(date, 1))];
    expect(totalPlans(plans, CAIRO)).toMatchObject({ shifts: 1, scheduledMin });
  });

  test('cover lists shifts by their start, and counts nobody on leave', () => {
    const plans = {
      a: { shift: NIGHT },
      b: { isOff: true },
      c: { shift: MORNING },
      d: { shift: MORNING, leave: {} },
      e: { shift: NIGHT },
    };
    const people = Object.keys(plans).map((id) => ({ id, name: id }));
    const groups = coverOn('2026-05-24', people, (id, date) => plan(date, plans[id]));
    expect(groups.map(({ members }) => members.map(({ person }) => person.id).join(''))).toEqual([
      'c',
      'ae',
      'd',
      'b',
    ]);
    expect(headCount(groups)).toBe(3);
  });
});

describe('a day’s timeline', () => {
  function layout(date, { now = '2030-01-01 00:00', zone = RULES.timezone, ...facts }) {
    const days = daysOf({
      from: addDays(date, -1),
      to: addDays(date, 1),
      rules: { timezone: zone },
      now,
      ...facts,
    });
    return layOutDay(date, days, zone, moment(now, zone));
  }
  const lengths = (parts) => parts.map(({ top, bottom }) => (bottom - top) / HOUR_MS);

  test('a night shift and its punches are split at midnight', () => {
    const facts = {
      schedule: { '2026-05-24': NIGHT },
      punches: ['in 2026-05-24 22:30', 'out 2026-05-25 06:00'],
    };
    const [first, second] = [layout('2026-05-24', facts), layout('2026-05-25', facts)];
    expect([lengths(first.shifts), lengths(second.shifts)]).toEqual([[2], [6]]);
    expect([lengths(first.worked), lengths(second.worked)]).toEqual([[1.5], [6]]);
    expect([first, second].map(({ punches }) => punches.map(({ kind }) => kind))).toEqual([['in'], ['out']]);
    expect(layout('2026-05-26', facts)).toBeNull();
  });

  test('a running stay reaches the now line, which is always in view', () => {
    const today = layout('2026-05-24', {
      schedule: { '2026-05-24': MORNING },
      punches: ['in 2026-05-24 08:00'],
      now: '2026-05-24 20:30',
    });
    expect(today.worked[0].bottom).toBe(today.now);
    expect([today.top, today.bottom]).toEqual([moment('2026-05-24 07:00'), moment('2026-05-24 22:00')]);
  });

  test.each([
    ['2026-04-24', 23, [5, 2]],
    ['2026-10-29', 25, [6, 3]],
  ])('%s in Cairo has %i hours', (date, hours, shiftHours) => {
    const day = layout(date, { zone: CAIRO, schedule: { [addDays(date, -1)]: NIGHT, [date]: NIGHT } });
    expect(lengths([day])).toEqual([hours]);
    expect(lengths(day.shifts)).toEqual(shiftHours);
  });
});

test('a date is changed from when it differs until it is looked at', () => {
  const before = [
    plan('2026-05-24', { shift: MORNING }),
    plan('2026-05-25'),
    plan('2026-05-26', { isOff: true }),
  ];
  const after = [
    plan('2026-05-24', { shift: { ...MORNING, start: '09:00' } }),
    plan('2026-05-25', { shift: NIGHT }),
    before[2],
  ];
  expect(changedDates({}, before)).toEqual([]);
  const seen = rememberPlans({ '2026-01-01': 'off' }, before, new Set(), '2026-04-01');
  expect(Object.keys(seen)).toEqual(before.map(({ date }) => date));
  expect(rememberPlans(seen, after, new Set(), '2026-04-01')).toBe(seen);
  expect(changedDates(seen, after)).toEqual(['2026-05-24', '2026-05-25']);
  expect(changedDates(rememberPlans(seen, after, new Set(['2026-05-24']), '2026-04-01'), after)).toEqual([
    '2026-05-25',
  ]);
});

test('short names fit a cell and tell shifts apart', () => {
  const names = ['Morning', 'Night shift', 'Gate A', 'Gate B', 'Weekday', 'Weekend', 'الصباحية'];
  const shifts = names.map((name, colourIndex) => ({ id: name, name, colourIndex }));
  expect([...shortShiftNames(shifts).values()]).toEqual([
    'Morn',
    'Night',
    'Gat A',
    'Gat B',
    'We5',
    'We6',
    'صباحية',
  ]);
});
