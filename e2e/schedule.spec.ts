import { addDays, monthOf, weekOf } from '@workforce/core/dates';
import { PEOPLE, SHIFTS } from '../server/src/demo/cast';
import { expect, test, today } from './support/fixtures';
import { phoneIn } from './support/phone';
import { tour } from './support/tour';

/** Past the sample's schedule, holiday and leave, and within the months that a phone keeps. */
const FREE_WEEK = weekOf(addDays(monthOf(today(), 2).from, 14), 0);
const dayOf = (weekday) => addDays(FREE_WEEK.from, weekday);

const goTo = (phone, date) => phone.field('Go to a date').fill(date);

async function fillAssignment(phone, page, shiftName) {
  await phone.tap('Assign');
  await phone.field('Shift').click();
  await page
    .getByText(new RegExp(`^.?${shiftName}.?( ·|،) `))
    .last()
    .click();
  await phone.field('Search by name').fill('omar');
  await phone.role('checkbox', PEOPLE.employee.name).click();
}

/** With a finger, as on a phone. */
async function swipe(page, fromX, toX) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: fromX, y: 400 }]);
  for (const share of [0.25, 0.5, 0.75, 1])
    await touch('touchMove', [{ x: fromX + (toX - fromX) * share, y: 400 }]);
  await touch('touchEnd', []);
}

test('check 10: a week of Morning with Friday off shows the employee 6 shifts and 1 off day', async ({
  phone,
  page,
  demo,
  browser,
}) => {
  await phone.signIn('manager');
  await phone.tab('Schedule');
  await goTo(phone, FREE_WEEK.from);
  await fillAssignment(phone, page, 'Morning');
  await phone.role('checkbox', 'Sat').click();
  await expect(phone.role('checkbox', 'Fri')).toBeChecked();
  await expect(phone.text('1 person · 6 shifts · 1 off day')).toBeVisible();
  await phone.tap('Save schedule');
  const employeeApi = await demo.as('employee');
  const saved = async () =>
    (await employeeApi.get(`/schedule?from=${FREE_WEEK.from}&to=${FREE_WEEK.to}`)).entries;
  await expect.poll(saved).toHaveLength(7);

  const otherPage = await browser.newPage();
  await otherPage.goto(`${demo.origin}/app/`);
  const employee = phoneIn(otherPage);
  await employee.signIn('employee');
  await employee.tab('Schedule');
  await goTo(employee, FREE_WEEK.from);
  await expect(employee.text('6 shifts · 1 off day')).toBeVisible();
  await expect(employee.text('48h scheduled')).toBeVisible();
  await expect(employee.button(/Morning · 08:00 – 17:00/)).toHaveCount(6);
  await expect(employee.button(/^Friday.* Off day$/)).toBeVisible();
  await otherPage.close();
});

test('a manager changes, clears and copies days offline, and they arrive in order', async ({
  phone,
  page,
  demo,
  context,
}) => {
  const manager = await demo.as('manager');
  const { id } = PEOPLE.employee;
  await manager.post('/schedule', {
    ...FREE_WEEK,
    userIds: [id],
    shiftId: SHIFTS.morning.id,
    offWeekdays: [5],
  });
  const kept = page.waitForResponse((reply) =>
    reply.url().includes(`team?from=${monthOf(FREE_WEEK.from).from}`),
  );
  await phone.signIn('manager');
  await (await kept).finished();
  await phone.tab('Schedule');
  await phone.tab('Team');
  await goTo(phone, FREE_WEEK.from);
  await expect(phone.button(/^Monday.*Omar Farouk · Morning/)).toBeAttached();
  await context.setOffline(true);

  await phone.tap(/^Monday.*Omar Farouk/);
  await phone.role('radio', /^Night/).click();
  await phone.tap('Save schedule');
  await expect(phone.button(/^Monday.*Omar Farouk · Night.*Queued$/)).toBeVisible();
  await phone.tap(/^Saturday.*Omar Farouk/);
  await phone.role('radio', 'Not scheduled').click();
  await phone.tap('Clear this day');
  await phone.tap('Copy week');
  await expect(phone.text('1 person · 5 shifts · 1 off day')).toBeVisible();
  await phone.tap('Save schedule');
  await expect(phone.role('heading', 'Copy week')).toBeHidden();
  await expect(phone.button(/^Tuesday.*Omar Farouk · Morning.*Queued$/)).toBeAttached();

  await context.setOffline(false);
  const saved = async () => {
    const { entries } = await manager.get(`/schedule?from=${dayOf(0)}&to=${dayOf(13)}&userId=${id}`);
    return entries.map(({ shift }) => shift?.name ?? 'off');
  };
  const week = ['Morning', 'Night', 'Morning', 'Morning', 'Morning', 'off'];
  await expect.poll(saved).toEqual([...week, ...week]);
  await expect(phone.button(/Omar Farouk.*Queued$/)).toHaveCount(0);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });
  test('a changed night is marked until seen, shows on both dates, and opens offline', async ({
    phone,
    page,
    demo,
    context,
  }) => {
    const readAhead = page.waitForResponse('**/forms');
    await phone.signIn('employee');
    await readAhead;
    await phone.tab('Schedule');
    await goTo(phone, dayOf(1));
    await expect(phone.text('0 shifts · 0 off days')).toBeVisible();
    await phone.tab('Month');
    await phone.tab('Home');
    const night = { userIds: [PEOPLE.employee.id], from: dayOf(1), to: dayOf(1), shiftId: SHIFTS.night.id };
    await (await demo.as('manager')).post('/schedule', night);
    await page.reload();
    await phone.text('1 day in your schedule changed').click();
    await context.setOffline(true);

    await expect(phone.role('tab', 'Month')).toHaveAttribute('aria-selected', 'true');
    await expect(phone.text('1 shift · 0 off days')).toBeVisible();
    await phone.tap(/^Monday.*Night.*Changed$/);
    await expect(phone.text('Until 06:00 next day')).toBeVisible();
    await swipe(page, 300, 100);
    await expect(phone.text('From the day before')).toBeVisible();
    await swipe(page, 100, 300);
    await expect(phone.text('Until 06:00 next day')).toBeVisible();

    await phone.tab('Week');
    await goTo(phone, today(300));
    await expect(phone.text('Not downloaded yet')).toBeVisible();
    await expect(phone.text('Not scheduled')).toHaveCount(0);
    await phone.tab('Home');
    await expect(phone.button('Clock in')).toBeVisible();
    await expect(phone.text('1 day in your schedule changed')).toBeHidden();
  });
});

tour('schedule', async ({ phone, page, demo, look }) => {
  const nights = { from: today(2), to: today(3), shiftId: SHIFTS.night.id };
  await (
    await demo.as('admin')
  ).post('/schedule', { ...nights, userIds: [PEOPLE.manager.id, PEOPLE.employee.id] });
  await phone.signIn('manager');
  await phone.tab('Schedule');
  await look('schedule-week');
  await phone.tab('Month');
  await look('schedule-month');
  await phone.tab('Day');
  await goTo(phone, today(-1));
  await look('schedule-day');
  await goTo(phone, today(3));
  await look('schedule-night');
  await phone.tap('Today');
  await phone.tab('Team');
  await look('schedule-team-day');
  await phone.tab('Month');
  await look('schedule-team-month');
  await phone.tab('Week');
  await look('schedule-team-week');
  await phone
    .button(/Daniel Okoro/)
    .first()
    .click();
  await look('schedule-change-day');
  await phone.tap('Close');
  await fillAssignment(phone, page, 'Evening');
  await phone.button('Save schedule').scrollIntoViewIfNeeded();
  await look('schedule-assign');
});
