import { PEOPLE } from '../server/src/demo/cast';
import { expect, test, today } from './support/fixtures';
import { clockIn, hire } from './support/staff';
import { tour } from './support/tour';

/** Two days back, so that at any hour an `in` then has outrun its limit. */
const DAY = today(-2);
const onThatDay = (time) => new Date(`${DAY}T${time}+03:00`).toISOString();

/** More entries than one page holds, about someone else. */
async function fillTrail(demo) {
  const manager = await demo.as('manager');
  for (let minute = 5; minute < 60; minute++) {
    const at = onThatDay(`09:${String(minute).padStart(2, '0')}`);
    await manager.post('/punches', {
      source: 'manual',
      userId: PEOPLE.noura.id,
      kind: 'in',
      at,
      reason: 'Gate log',
    });
  }
}

const trailOf = async (person) => (await person.get('/audit')).entries;

async function findInCrew(phone, search) {
  await phone.tile('Crew');
  await phone.field('Search by name').fill(search);
}

async function openForgottenDay(phone, name) {
  await findInCrew(phone, name);
  await phone.tap(/^No clock-out on/);
}

test('check 8: of 4 reports with 1 already in, Bulk in punches 3 and skips 1', async ({ phone, demo }) => {
  const crew = [];
  for (const name of ['Adel Zaki', 'Badr Zaki', 'Dina Zaki', 'Hana Zaki']) crew.push(await hire(demo, name));
  await clockIn(crew[1]);
  await phone.signIn('supervisor');
  await findInCrew(phone, 'zaki');
  for (const { user } of crew) await phone.role('checkbox', `Select ${user.name}`).click();
  await phone.tap('Bulk in');

  await expect(phone.text('Confirmed by the server')).toBeVisible();
  await expect(phone.role('dialog', 'Bulk in')).toContainText(
    /Punched3Skipped1.?Badr ZakiSkipped: Already in/,
  );
  const trails = await Promise.all(crew.map(trailOf));
  expect(trails.map((entries) => entries.map(({ after }) => after.source))).toEqual([
    ['bulk'],
    [],
    ['bulk'],
    ['bulk'],
  ]);
  await phone.tap('Done');
  await expect(phone.role('tab', 'In (4)')).toBeVisible();
});

test('check 9: a manual punch with a reason gives an audit entry with the supervisor as actor', async ({
  phone,
  page,
  demo,
}) => {
  const adel = await hire(demo, 'Adel Zaki');
  await fillTrail(demo);
  await phone.signIn('supervisor');
  await phone.tile('Crew');
  await phone.tap('Manual punch');
  await phone.field('Person').click();
  await phone.text('Adel Zaki').last().click();
  await phone.field('Date').fill(today(2));
  await phone.field('Time').fill('08:00');
  await phone.tap('Unlock and save');
  await expect(phone.text('That time has not come yet.')).toBeVisible();
  await expect(phone.text('Give a reason. It is kept in the audit trail.')).toBeVisible();

  await phone.field('Date').fill(DAY);
  await phone.tap('Phone not working');
  phone.unlocks = false;
  await phone.tap('Unlock and save');
  await expect(phone.text('The phone was not unlocked. Try again.')).toBeVisible();
  expect(await trailOf(adel)).toEqual([]);
  phone.unlocks = true;
  await phone.tap('Unlock and save');
  await expect(phone.button('Unlock and save')).toBeHidden();

  await phone.tile('Audit trail');
  await expect(phone.button(/^Adel Zaki.*In added: 08:00 Layla Haddad.*“Phone not working”$/)).toBeVisible();
  expect(await trailOf(adel)).toMatchObject([
    {
      action: 'create',
      actorId: PEOPLE.supervisor.id,
      reason: 'Phone not working',
      after: { at: onThatDay('08:00') },
    },
  ]);

  await phone.text('In added: 08:00').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(phone.text('“Phone battery ran out”')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await phone.tap('Filter');
  await phone.field('Changed by').click();
  await phone.text('Layla Haddad').last().click();
  await phone.tap('Show entries');
  await expect(phone.text('“Entered for the wrong person”')).toBeVisible();
  await expect(phone.text('“Gate log”')).toHaveCount(0);
});

test('offline, a missing out is added and edited, and a crew punch that ends differently is reported', async ({
  phone,
  demo,
  context,
}) => {
  const adel = await hire(demo, 'Adel Zaki');
  await clockIn(adel, onThatDay('08:00'));
  await phone.signIn('supervisor');
  await openForgottenDay(phone, 'adel');
  await expect(phone.button('Add the missing out')).toBeVisible();
  await context.setOffline(true);

  await phone.tap('Add the missing out');
  await phone.field('Time').fill('17:00');
  await expect(phone.role('dialog', 'Manual punch')).toContainText('Worked beforeOpenWorked after9h');
  await phone.tap('Forgot to punch');
  await phone.tap('Unlock and save');
  await phone.tap('Edit');
  await phone.field('Time').fill('18:00');
  await phone.tap('Worked longer');
  await phone.tap('Unlock and save');
  await expect(phone.text('Out changed 17:00 → 18:00')).toBeVisible();

  await phone.tap('Back');
  await expect(phone.role('tab', 'Forgot to clock out (0)')).toBeVisible();
  await clockIn(adel);
  await phone.role('checkbox', 'Select Adel Zaki').click();
  await phone.tap('Clock in');
  await expect(phone.text('Saved on this phone')).toBeVisible();
  await phone.tap('Done');
  await phone.tab('Home');
  await expect(phone.text('3 queued')).toBeVisible();

  await context.setOffline(false);
  await expect(phone.text(/Adel Zaki · Skipped: Already in/)).toBeVisible();
  expect((await trailOf(adel)).map(({ action }) => action)).toEqual(['edit', 'create']);
  const { days } = await adel.get(`/attendance?from=${DAY}&to=${DAY}`);
  expect(days).toMatchObject([{ workedMin: 600 }]);
  await phone.tap('See the result');
  await phone.tap('Done');
  await expect(phone.button('See the result')).toBeHidden();
});

test('someone who has just been disabled can still be given their last day', async ({ phone, demo }) => {
  const adel = await hire(demo, 'Adel Zaki');
  const admin = await demo.as('admin');
  await admin.put(`/admin/users/${adel.user.id}`, { active: false });
  await phone.signIn('supervisor');
  await phone.tile('Crew');
  await phone.tap('Manual punch');
  await phone.field('Person').click();
  await expect(phone.text('Adel Zaki')).toBeVisible();
});

test('a void that loses to another edit overwrites nothing, and the employee is told of each change', async ({
  phone,
  demo,
}) => {
  const adel = await hire(demo, 'Adel Zaki');
  const manager = await demo.as('manager');
  const entered = {
    source: 'manual',
    userId: adel.user.id,
    kind: 'in',
    at: onThatDay('08:00'),
    reason: 'No phone',
  };
  const { id } = await manager.post('/punches', entered);
  await phone.signIn('supervisor');
  await openForgottenDay(phone, 'adel');
  await phone.tap('Void');
  await phone.tap('Wrong person');
  await manager.post(`/punches/${id}/edit`, { version: 1, at: onThatDay('07:30'), reason: 'Gate log' });
  await phone.tap('Unlock and void');
  await expect(phone.text(/^Rejected: Someone else changed this punch first/)).toBeVisible();
  await expect(phone.text('In changed 08:00 → 07:30')).toBeVisible();

  await phone.signOut();
  await phone.signIn(adel.user.username);
  await expect(phone.text(/In changed 08:00 → 07:30 · Khalid Mansour/)).toBeVisible();
  await phone.tap('Mark as seen');
  await expect(phone.text('Your hours were changed')).toBeHidden();
  await expect.poll(async () => (await adel.get('/audit/unseen')).count).toBe(0);
});

tour('crew and audit', async ({ phone, page, look }) => {
  const starting = (text, values) => new RegExp(`^${phone.t(text, values).split('§')[0]}`);
  await phone.signIn('supervisor');
  await phone.tile('Crew');
  await expect(phone.text('Daniel Okoro')).toBeVisible();
  await look('crew');
  await phone.tab('Map');
  await look('crew-map');
  await phone.tab('List');

  await phone.tab(starting('Forgot to clock out'));
  await phone.tap(starting('No clock-out on {date}', { date: '§' }));
  await phone.tap('Add the missing out');
  await phone.tap('Forgot to punch');
  await look('manual-punch');
  await phone.tap('Unlock and save');
  await phone.tap('Void');
  await look('void-punch');
  await phone.tap('Close');
  await phone.text('Audit trail').last().scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 150);
  await look('day-audit');

  await phone.tile('Crew');
  await phone.tab(starting('All'));
  await phone.role('checkbox', /./).first().click();
  await expect(phone.text('Daniel Okoro')).toBeVisible();
  await look('crew-selection');
  await phone.tap('Bulk in');
  await expect(phone.text('Confirmed by the server')).toBeVisible();
  await look('crew-result');
  await phone.tap('Done');

  await phone.tile('Audit trail');
  await expect(phone.text(/Layla Haddad/).first()).toBeVisible();
  await look('audit');
  await phone.tap('Filter');
  await look('audit-filter');
});
