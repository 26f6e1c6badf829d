import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { afterPunch, crewFacts, neededSkippedIns, standingOf } from './crew';
import { HOUR_MS, toInstant } from './dates';
import { daysAround, previewPunch, suggestMissingOut } from './manual-punch';
import { plansIn } from './plan';
import { moment, punch, RULES, shift } from './testing/timeline';

const DAY = '2026-05-25';
const PERSON = { id: 'worker', name: 'Worker' };
const MORNING = shift('08:00', '17:00');

function timeline(punches, planned = MORNING, leave = []) {
  const entries = [{ date: DAY, shift: planned, isOff: false }];
  const plans = plansIn({ from: '2026-05-23', to: '2026-05-28' }, { entries, holidays: [], leave });
  return { punches: punches.map((each) => (typeof each === 'string' ? punch(each) : each)), plans };
}

describe('standing', () => {
  const standing = (recent, readAt, shownAt = readAt) =>
    standingOf(crewFacts(PERSON, recent, RULES, moment(readAt)), RULES, moment(shownAt));

  test('someone is due only while their shift runs and they are not in', () => {
    const isDue = (time, punches = []) => standing(timeline(punches), `${DAY} ${time}`).isDue;
    expect([isDue('07:59'), isDue('08:01'), isDue('17:00')]).toEqual([false, true, false]);
    expect(isDue('09:00', [`in ${DAY} 08:30`])).toBe(false);
  });

  test('leave is not being due', () => {
    const onLeave = timeline([], MORNING, [{ date: DAY, halfDay: false }]);
    expect(standing(onLeave, `${DAY} 09:00`)).toMatchObject({ status: 'leave', isDue: false });
  });

  test('a night shift is still the day’s shift after midnight', () => {
    const night = standing(timeline([], shift('22:00', '06:00')), '2026-05-26 02:00');
    expect(night).toMatchObject({ plan: { date: DAY }, isDue: true });
  });

  test('a list read yesterday still finds who is due, and who forgot to clock out', () => {
    const stale = standing(timeline(['in 2026-05-24 08:00']), '2026-05-24 12:00', `${DAY} 08:30`);
    expect(stale).toMatchObject({
      status: 'out',
      clock: 'forgotten',
      isDue: true,
      openDates: ['2026-05-24'],
    });
  });

  test('laying queued punches over the list agrees with the server, even when it already holds them', () => {
    const step = fc.record({ kind: fc.constantFrom('in', 'out'), hours: fc.integer({ min: 1, max: 20 }) });
    const agrees = (steps, cut) => {
      let now = moment('2026-05-24 06:00');
      const punches = steps.map(({ kind, hours }, id) => {
        now += hours * HOUR_MS;
        return punch(`${kind} ${DAY} 00:00`, { id: String(id), at: toInstant(now) });
      });
      const factsOf = (known) => crewFacts(PERSON, timeline(known), RULES, now);
      const summary = (facts) => {
        const { clock, openDates } = standingOf(facts, RULES, now);
        return { clock, openDates };
      };
      const queued = punches.slice(cut);
      for (const known of [punches.slice(0, cut), punches]) {
        const shown = queued.reduce((facts, each) => afterPunch(facts, each, RULES), factsOf(known));
        expect(summary(shown)).toEqual(summary(factsOf(punches)));
      }
    };
    fc.assert(fc.property(fc.array(step, { maxLength: 5 }), fc.nat(4), agrees), { seed: 3, numRuns: 500 });
  });
});

test('a skipped in is needed only once an earlier out has arrived, and until someone adds it', () => {
  const skipped = [{ kind: 'in', at: toInstant(moment(`${DAY} 13:00`)), actorName: 'Supervisor' }];
  const needed = (...times) => neededSkippedIns(DAY, timeline([`in ${DAY} 08:00`, ...times]), skipped, RULES);
  expect(needed()).toEqual([]);
  expect(needed(`out ${DAY} 12:00`)).toEqual(skipped);
  expect(needed(`out ${DAY} 12:00`, `in ${DAY} 13:00`)).toEqual([]);
});

test('an early in that was skipped for want of last night’s out is needed once that arrives', () => {
  const skipped = [{ kind: 'in', at: toInstant(moment(`${DAY} 07:55`)), actorName: 'Supervisor' }];
  const evening = timeline(['in 2026-05-24 16:00', 'out 2026-05-24 23:00']);
  expect(neededSkippedIns(DAY, evening, skipped, RULES)).toEqual(skipped);
});

describe('before saving a manual punch', () => {
  const now = moment('2026-05-27 12:00');
  const night = timeline([`in ${DAY} 22:00`], shift('22:00', '06:00'));

  test('the preview shows the day that a night shift’s out lands on', () => {
    const changes = previewPunch(punch('out 2026-05-26 06:00'), daysAround('2026-05-26'), night, RULES, now);
    expect(changes).toMatchObject([{ before: { date: DAY, workedMin: 0 }, after: { workedMin: 480 } }]);
  });

  test('moving a punch to another day shows both days', () => {
    const out = punch(`out ${DAY} 17:00`);
    const moved = { ...out, at: toInstant(moment('2026-05-24 17:00')) };
    const changes = previewPunch(moved, daysAround(DAY), timeline([`in ${DAY} 08:00`, out]), RULES, now);
    expect(changes.map(({ after }) => [after.date, after.workedMin])).toEqual([
      ['2026-05-24', 0],
      [DAY, 0],
    ]);
  });

  test('the missing out is the shift’s end, if that lies inside the stay and in the past', () => {
    const outsideTheStay = [toInstant(moment(`${DAY} 17:00`))];
    const end = { at: toInstant(moment('2026-05-26 06:00')), from: 'shift' };
    expect(suggestMissingOut(DAY, night, outsideTheStay, RULES, now)).toEqual(end);
    expect(suggestMissingOut(DAY, night, [], RULES, moment('2026-05-26 05:00'))).toBeNull();
    expect(suggestMissingOut(DAY, timeline([`in ${DAY} 18:00`]), [], RULES, now)).toBeNull();
  });
});
