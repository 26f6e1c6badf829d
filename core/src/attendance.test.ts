import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { summarise } from './attendance';
import { addDays, datesIn } from './dates';
import { newPunch } from './punch';
import { daysOf, moment, punch, shift } from './testing/timeline';

const MON = '2026-05-25';
const TUE = '2026-05-26';
const office = shift('08:00', '17:00', 60);
const on = (date, ...texts) => texts.map((text) => text.replace(' ', ` ${date} `));
const monday = (texts, rest = {}) => daysOf({ from: MON, punches: on(MON, ...texts), ...rest })[0];

describe('which day a pair belongs to', () => {
  const night = { '2026-05-24': shift('20:00', '02:00') };
  const worked = (punches) =>
    daysOf({ from: '2026-05-24', to: MON, schedule: night, punches }).map((day) => day.workedMin);

  test('a night shift counts whole on the day it starts', () => {
    expect(worked(['in 2026-05-24 20:00', `out ${MON} 02:00`])).toEqual([360, 0]);
  });

  test('an in after midnight joins the shift in progress', () => {
    expect(worked(on(MON, 'in 00:30', 'out 02:00'))).toEqual([90, 0]);
  });

  test('an in joins a shift that ended up to 4 hours before, and no earlier one', () => {
    expect(worked(on(MON, 'in 06:00', 'out 07:00'))).toEqual([60, 0]);
    expect(worked(on(MON, 'in 06:01', 'out 07:01'))).toEqual([0, 60]);
  });

  test('an early in before midnight joins the next date’s shift', () => {
    const days = daysOf({
      from: MON,
      to: TUE,
      schedule: { [TUE]: shift('00:00', '08:00') },
      punches: [`in ${MON} 23:50`, `out ${TUE} 08:00`],
    });
    expect(days.map((day) => [day.status, day.workedMin])).toEqual([
      ['unscheduled', 0],
      ['present', 490],
    ]);
  });

  test.each([
    ['2026-10-29', '2026-10-30', 540],
    ['2026-04-23', '2026-04-24', 420],
  ])('Cairo’s night from %s follows the real clock, with no overtime', (date, next, minutes) => {
    const [day] = daysOf({
      from: date,
      rules: { timezone: 'Africa/Cairo' },
      schedule: { [date]: shift('22:00', '06:00') },
      punches: [`in ${date} 22:00`, `out ${next} 06:00`],
    });
    expect(day).toMatchObject({ workedMin: minutes, overtimeMin: 0, lateMin: 0 });
  });
});

describe('hours', () => {
  test('the break comes off, and overtime is past the paid length', () => {
    expect(monday(['in 08:00', 'out 18:00'], { schedule: { [MON]: office } })).toMatchObject({
      pairedMin: 600,
      breakMin: 60,
      workedMin: 540,
      overtimeMin: 60,
    });
  });

  test('worked time never goes below 0', () => {
    expect(monday(['in 08:00', 'out 08:20'], { schedule: { [MON]: office } })).toMatchObject({
      workedMin: 0,
      breakMin: 20,
    });
  });

  test('pairs are summed before rounding down, and gaps stand apart', () => {
    expect(monday(['in 08:00:00', 'out 09:00:40', 'in 10:00:00', 'out 11:00:40'])).toMatchObject({
      workedMin: 121,
      gapMin: 59,
    });
  });

  test('an off day or a holiday is all overtime; an unscheduled day has none', () => {
    const pair = ['in 08:00', 'out 20:00'];
    expect(monday(pair, { schedule: { [MON]: 'off' } }).overtimeMin).toBe(720);
    expect(monday(pair, { holidays: [{ date: MON }] }).overtimeMin).toBe(720);
    expect(daysOf({ from: '2026-05-29', punches: on('2026-05-29', ...pair) })[0]).toMatchObject({
      workedMin: 720,
      overtimeMin: 0,
    });
  });

  test('a second in and a second out count nothing, and stay visible', () => {
    const day = monday(['in 08:00', 'in 08:30', 'out 17:00', 'out 17:05']);
    expect(day.workedMin).toBe(540);
    expect(day.punches.map(({ mark }) => mark)).toEqual([null, 'repeated_in', null, 'out_without_in']);
  });

  test('an out and an in at one moment lose no time', () => {
    expect(monday(['in 08:00', 'in 12:00', 'out 12:00', 'out 16:00'])).toMatchObject({
      workedMin: 480,
      open: false,
    });
  });

  test('voided and superseded punches stop counting', () => {
    const punches = [
      punch(`in ${MON} 07:00`, { voided: true }),
      punch(`in ${MON} 08:00`),
      punch(`out ${MON} 12:00`, { supersededBy: 'later' }),
      punch(`out ${MON} 17:00`),
    ];
    const [day] = daysOf({ from: MON, punches });
    expect(day.workedMin).toBe(540);
    expect(day.punches.map(({ mark }) => mark)).toEqual(['voided', null, 'superseded', null]);
  });

  test('an in for another project ends the running span at that instant', () => {
    const punches = [
      punch(`in ${MON} 08:00`, { projectId: 'A' }),
      punch(`in ${MON} 11:00`, { projectId: 'B' }),
      punch(`out ${MON} 16:00`),
    ];
    const [day] = daysOf({ from: MON, punches });
    expect(
      day.spans.map(({ projectId, start, end }) => [
        projectId,
        (Date.parse(end) - Date.parse(start)) / 60_000,
      ]),
    ).toEqual([
      ['A', 180],
      ['B', 300],
    ]);
    expect(day.workedMin).toBe(480);
  });

  test('totals do not depend on the order of arrival', () => {
    const punches = fc
      .array(
        fc.record({
          kind: fc.constantFrom('in', 'out'),
          hour: fc.nat(70),
          projectId: fc.constantFrom(null, 'A', 'B'),
        }),
        { maxLength: 14 },
      )
      .map((list) =>
        list.map(({ hour, ...fields }, index) =>
          newPunch({
            id: `${index}`,
            userId: 'worker',
            source: 'self',
            at: new Date(moment(`${MON} 00:00`) + hour * 3_600_000).toISOString(),
            ...fields,
          }),
        ),
      );
    const twoOrders = punches.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    const days = (list) =>
      daysOf({
        from: MON,
        to: '2026-05-28',
        schedule: { [MON]: shift('22:00', '06:00', 30) },
        punches: list,
      });
    fc.assert(
      fc.property(twoOrders, ([first, second]) => {
        expect(days(second)).toEqual(days(first));
        expect(days(first).flatMap((day) => day.punches)).toHaveLength(first.length);
      }),
      { seed: 1 },
    );
  });
});

describe('a forgotten clock-out', () => {
  const twoDays = (punches) =>
    daysOf({ from: MON, to: TUE, punches }).map(({ open, workedMin }) => ({ open, workedMin }));
  const openThenFull = [
    { open: true, workedMin: 0 },
    { open: false, workedMin: 480 },
  ];

  test('leaves its day Open and the next day whole', () => {
    expect(twoDays([`in ${MON} 09:00`, ...on(TUE, 'out 09:04', 'in 09:05', 'out 17:05')])).toEqual(
      openThenFull,
    );
  });

  test('does not swallow the next in', () => {
    expect(twoDays([`in ${MON} 09:00`, ...on(TUE, 'in 09:05', 'out 17:05')])).toEqual(openThenFull);
  });

  test.each([1, 3, 4, 5, 9])('closed %i days later, its out shows on one day, whatever the range', (gap) => {
    const range = { from: MON, to: addDays(MON, gap) };
    const punches = [`in ${MON} 09:00`, `out ${range.to} 09:04`];
    const whole = daysOf({ ...range, punches });
    expect(datesIn(range).flatMap((from) => daysOf({ from, punches }))).toEqual(whole);
    expect(whole.flatMap((day) => day.punches)).toHaveLength(2);
  });

  test('counts 0 even with project switches inside', () => {
    const punches = [
      punch(`in ${MON} 09:00`, { projectId: 'A' }),
      punch(`in ${MON} 20:00`, { projectId: 'B' }),
      punch(`out ${TUE} 02:00`),
    ];
    expect(daysOf({ from: MON, punches })[0]).toMatchObject({
      workedMin: 0,
      spans: [],
      flags: ['forgotten_out'],
    });
  });

  test('is settled by a manual out', () => {
    const punches = [
      `in ${MON} 09:00`,
      punch(`out ${MON} 17:00`, { source: 'manual' }),
      ...on(TUE, 'out 09:04', 'in 09:05', 'out 17:05'),
    ];
    expect(twoDays(punches)).toEqual([
      { open: false, workedMin: 480 },
      { open: false, workedMin: 480 },
    ]);
  });

  test.each([
    ['just before their own', '02:59', 1079],
    ['at their own', '03:00', 1080],
    ['after their own', '03:05', 1085],
    ['at 20 hours', '05:00', 1200],
    ['any later', '05:01', 0],
  ])('a stay that really ran past the limit, with a manual out %s', (_, time, workedMin) => {
    const punches = [
      `in ${MON} 09:00`,
      `out ${TUE} 03:00`,
      punch(`out ${TUE} ${time}`, { id: 'manual', source: 'manual' }),
    ];
    expect(daysOf({ from: MON, punches })).toMatchObject([{ workedMin, open: workedMin === 0 }]);
  });

  test('a long shift raises the limit to its span plus 4 hours', () => {
    const worked = (out) =>
      daysOf({
        from: MON,
        schedule: { [MON]: shift('08:00', '08:00') },
        punches: [`in ${MON} 08:00`, `out ${TUE} ${out}`],
      })[0].workedMin;
    expect([worked('12:00'), worked('12:01')]).toEqual([1680, 0]);
  });

  test('a running stay is open, and not forgotten', () => {
    expect(monday(['in 08:00'], { now: `${MON} 12:00` })).toMatchObject({
      open: true,
      flags: [],
      status: 'present',
    });
  });
});

describe('late and absent', () => {
  const schedule = { [MON]: office };

  test.each([
    ['08:00:59', 0, 0],
    ['08:01:00', 0, 1],
    ['08:05:59', 5, 0],
    ['08:06:00', 5, 6],
  ])('in at %s with %i minutes of grace is %i late', (time, graceMin, lateMin) => {
    expect(monday([`in ${time}`], { schedule, rules: { graceMin } }).lateMin).toBe(lateMin);
  });

  test('a late day is also present', () => {
    expect(summarise([monday(['in 08:14', 'out 17:00'], { schedule })])).toMatchObject({
      present: 1,
      late: 1,
      absent: 0,
      workedMin: 466,
    });
  });

  test('absent only once the shift has ended', () => {
    expect(monday([], { schedule, now: `${MON} 16:59` }).status).toBe('scheduled');
    expect(monday([], { schedule, now: `${MON} 17:00` }).status).toBe('absent');
  });

  test('leave and holidays are not absence', () => {
    expect(monday([], { schedule, leave: [{ date: MON, halfDay: false }] }).status).toBe('leave');
    expect(monday([], { schedule, holidays: [{ date: MON }] }).status).toBe('holiday');
  });

  test('half a day’s leave excuses lateness, and with no punch the other half is absent', () => {
    const leave = [{ date: MON, halfDay: true }];
    expect(monday(['in 13:00', 'out 17:00'], { schedule, leave })).toMatchObject({
      status: 'present',
      lateMin: 0,
    });
    expect(summarise([monday([], { schedule, leave })]).absent).toBe(0.5);
  });
});
