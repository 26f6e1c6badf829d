import { addDays, weekOf } from '@workforce/core/dates';
import { PEOPLE } from '../server/src/demo/cast';
import { expect, test, today } from './support/fixtures';
import { phoneIn } from './support/phone';
import { tour } from './support/tour';

/** A Monday in June of next year or the one after, which the sample leaves free. */
const YEAR = Number(today(120).slice(0, 4)) + 1;
const MONDAY = weekOf(`${YEAR}-06-15`, 1).from;

async function annualLeave(demo) {
  const { types } = await (await demo.as('employee')).get('/leave');
  return types.find(({ name_en }) => name_en === 'Annual leave');
}

async function requestOnServer(demo) {
  const { id: leaveTypeId } = await annualLeave(demo);
  const employee = await demo.as('employee');
  const { id } = await employee.post('/leave', { leaveTypeId, start: MONDAY, end: MONDAY, reason: 'Exam' });
  return { id, read: async () => (await employee.get(`/leave?year=${YEAR}`)).requests[0] };
}

async function fillLeave(phone, days) {
  await phone.tap('New request');
  // Typing into a sheet that is still rising makes the browser scroll it out of place.
  await phone.field('Reason').click();
  await phone.field('Start date').fill(MONDAY);
  await phone.field('End date').fill(addDays(MONDAY, days - 1));
}

async function openLastWorkedDay(phone) {
  await phone.tab('Attendance');
  await phone.tab('History');
  await phone.field('From').fill(today(-8));
  await phone
    .role('button', new RegExp(phone.t('Present')))
    .first()
    .click();
}

/** Reconnecting polls at once. */
async function pollNow(context) {
  await context.setOffline(true);
  await context.setOffline(false);
}

const openRow = (phone, text) => phone.role('button', text).last().click();

test('check 5: with 2 days of annual leave left, a request for 3 is refused', async ({ phone, demo }) => {
  const { id: leaveTypeId } = await annualLeave(demo);
  const entitlement = { userId: PEOPLE.employee.id, leaveTypeId, year: YEAR, entitled: 2 };
  await (await demo.as('admin')).put('/admin/entitlements', entitlement);
  await phone.signIn('employee');
  await phone.tile('Leave');
  await fillLeave(phone, 3);
  await expect(phone.text('3 days')).toBeVisible();
  await phone.tap('Send request');
  await expect(phone.text('Insufficient balance for this leave.')).toBeVisible();

  await phone.field('End date').fill(addDays(MONDAY, 1));
  await phone.tap('Send request');
  await expect(phone.text('Waiting for Layla Haddad')).toBeVisible();
  const { requests } = await (await demo.as('employee')).get(`/leave?year=${YEAR}`);
  expect(requests).toMatchObject([{ days: 2, status: 'pending' }]);
});

test('check 6: after level 1 approves, the request is pending and level 2’s count rises by 1', async ({
  phone,
  demo,
  browser,
}) => {
  const request = await requestOnServer(demo);
  const before = (await (await demo.as('manager')).get('/approvals')).pending.length;
  const managersPage = await browser.newPage();
  await managersPage.goto(`${demo.origin}/app/`);
  const manager = phoneIn(managersPage);
  await manager.signIn('manager');
  await expect(manager.button(`Approvals · ${before}`)).toBeVisible();

  await phone.signIn('supervisor');
  await phone.tile('Approvals');
  await phone.tab('Leave');
  await openRow(phone, /Omar Farouk/);
  await phone.tap('Approve');
  await expect.poll(async () => (await request.read()).steps[0].decision).toBe('approved');
  expect((await request.read()).status).toBe('pending');

  await pollNow(managersPage.context());
  await expect(manager.text(`${before + 1} requests await you`)).toBeVisible();
  await expect(manager.button(`Approvals · ${before + 1}`)).toBeVisible();
  await managersPage.close();
});

test('check 7: Reject needs a comment and the unlock', async ({ phone, demo }) => {
  const request = await requestOnServer(demo);
  await phone.signIn('supervisor');
  await phone.tile('Approvals');
  await phone.tab('Leave');
  await openRow(phone, /Omar Farouk/);
  await phone.tap('Reject');
  await expect(phone.text('Say why you reject this request.')).toBeVisible();

  await phone.field('Comment').fill('Audit week');
  phone.unlocks = false;
  await phone.tap('Reject');
  await expect(phone.text('The phone was not unlocked. Try again.')).toBeVisible();
  expect((await request.read()).status).toBe('pending');

  phone.unlocks = true;
  await phone.tap('Reject');
  await expect
    .poll(request.read)
    .toMatchObject({ status: 'rejected', steps: [{ comment: 'Audit week' }, {}] });
});

test('an approval made offline, of a request cancelled meanwhile, is refused and says so', async ({
  phone,
  demo,
  context,
}) => {
  const request = await requestOnServer(demo);
  await phone.signIn('supervisor');
  await phone.tile('Approvals');
  await phone.tab('Leave');
  await openRow(phone, /Omar Farouk/);
  await context.setOffline(true);
  await phone.tap('Approve');
  await expect(phone.role('button', /Omar Farouk/)).toBeHidden();
  await (await demo.as('employee')).post(`/leave/${request.id}/cancel`);
  await context.setOffline(false);
  await expect(phone.text('The server refused a change. Home shows why.')).toBeVisible();
  await phone.tab('Home');
  await expect(phone.text('Rejected: This request was already cancelled.')).toBeVisible();
});

test('a correction is requested from its day, and its open timeline follows the approval', async ({
  phone,
  demo,
  context,
}) => {
  await phone.signIn('employee');
  await openLastWorkedDay(phone);
  await phone.tap('Request correction');
  await phone.role('checkbox', 'Correct the clock-out').click();
  await phone.field('Clock-out time').fill('19:45');
  await phone.field('Reason').fill('Stayed for a delivery');
  await phone.tap('Send request');
  await phone.text('Waiting for Layla Haddad').click();

  const supervisor = await demo.as('supervisor');
  const { pending } = await supervisor.get('/approvals');
  const step = pending.find(({ request }) => request.reason === 'Stayed for a delivery');
  await supervisor.post(`/approvals/${step.id}/decision`, {
    decision: 'approved',
    comment: 'Seen on the log',
  });
  await pollNow(context);
  await expect(phone.text('Seen on the log')).toBeVisible();
  await phone.tap('Close');
  await expect(phone.text('Replaced by a correction')).toBeVisible();
});

tour('leave and requests', async ({ phone, look }) => {
  await phone.signIn('supervisor');
  await phone.tile('Leave');
  await expect(phone.button('New request')).toBeVisible();
  await look('leave');
  await fillLeave(phone, 3);
  await look('leave-form');
  await phone.tap('Send request');
  await openRow(phone, /Khalid Mansour/);
  await look('leave-timeline');
  await phone.tap('Cancel request');
  await phone.tap('Yes, cancel it');
  await expect(phone.button('Cancel request')).toBeHidden();
  await phone.tap('Close');

  await openLastWorkedDay(phone);
  await phone.tap('Request correction');
  await phone.role('checkbox', 'Correct the clock-out').click();
  await phone.field('Reason').fill('Stayed for a delivery');
  await look('correction-form');
  await phone.tap('Send request');
  await phone.tile('Requests');
  await phone.tap('New request');
  await phone.field('Title').fill('New safety boots');
  await phone.tap('Send request');
  await expect(phone.role('button', /New safety boots.*Khalid/)).toBeVisible();
  await look('requests');

  await phone.tile('Approvals');
  await look('approvals');
  await phone.tab('Corrections');
  await openRow(phone, /Imran/);
  await look('approval-decision');
});
