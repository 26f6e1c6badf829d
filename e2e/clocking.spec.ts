import { expect, test, today, TWO_KM_AWAY } from './support/fixtures';
import { phoneIn, toServer } from './support/phone';
import { tour } from './support/tour';

async function punchesOnServer(demo) {
  const { days } = await (await demo.as('employee')).get(`/attendance?from=${today(-1)}&to=${today(1)}`);
  return days.flatMap((day) => day.punches).filter(({ at }) => Date.now() - Date.parse(at) < 180_000);
}

test('check 1: an http address is refused', async ({ phone }) => {
  await phone.field('Server address').fill('http://attendance.example.com');
  await phone.tap('Continue');
  await expect(phone.text('Address must use https')).toBeVisible();
});

test('check 3: 2 km from the site with enforcement on, no punch is stored', async ({
  phone,
  demo,
  context,
}) => {
  await context.setGeolocation(TWO_KM_AWAY);
  await phone.signIn('employee');
  await phone.tap('Clock in');
  await expect(phone.text('Outside site area')).toBeVisible();
  await phone.tile('Sync');
  await expect(phone.text('Everything is synced')).toBeVisible();
  expect(await punchesOnServer(demo)).toEqual([]);
});

test('check 4: a punch in airplane mode shows "1 queued", then reaches the server', async ({
  page,
  demo,
}) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto(demo.origin);
  const phone = phoneIn(page.frameLocator('iframe'));
  await phone.signIn('employee');
  await page.getByLabel('Airplane mode').check();
  await phone.tap('Clock in');
  await expect(phone.text('1 queued')).toBeVisible();
  await page.screenshot({ path: 'e2e/output/screens/demo.png' });
  expect(await punchesOnServer(demo)).toEqual([]);

  await page.getByLabel('Airplane mode').uncheck();
  await expect(phone.text('1 queued')).toBeHidden();
  expect(await punchesOnServer(demo)).toMatchObject([{ kind: 'in', flags: [] }]);
  await phone.tab('Attendance');
  await expect(phone.text('Synced')).toBeVisible();
});

test('check 11: switching to Arabic mirrors the layout at once', async ({ phone, page }) => {
  await phone.signIn('employee');
  await phone.tab('Profile');
  await phone.tab('العربية');
  const left = async (name) => (await page.getByRole('tab', { name }).boundingBox()).x;
  await expect(page.getByRole('heading', { name: 'حسابي' })).toBeVisible();
  expect(await left('الرئيسية')).toBeGreaterThan(await left('حسابي'));
});

test('a queued punch survives a restart with the server out of reach', async ({ phone, page, demo }) => {
  await phone.signIn('employee');
  await page.route(toServer, (route) => route.abort());
  await phone.tap('Clock in');
  await expect(phone.text('1 queued')).toBeVisible();
  await page.reload();
  await expect(phone.button('Clock out')).toBeVisible();
  await phone.tap('1 queued');
  await expect(phone.text('The server cannot be reached. Check your connection.')).toBeVisible();
  await page.unrouteAll();
  await expect(phone.text('Everything is synced')).toBeVisible({ timeout: 45_000 });
  expect(await punchesOnServer(demo)).toHaveLength(1);
});

tour('signing in, clocking and attendance', async ({ phone, context, look }) => {
  await expect(phone.button('Continue')).toBeVisible();
  await look('server-setup');
  await phone.tap('Continue');
  await phone.tap('Sign in');
  await look('sign-in');
  await phone.signIn('employee');
  await look('dashboard');
  await phone.tab('Clock');
  await expect(phone.text('Inside site area')).toBeVisible();
  await context.setOffline(true);
  await phone.tap('Clock in');
  await expect(phone.button('Clock out')).toBeVisible();
  await look('clock');
  await phone.tile('Sync');
  await look('queue');
  await context.setOffline(false);
  await phone.tab('Attendance');
  await look('attendance-today');
  await phone.tab('History');
  await look('attendance-history');
  await phone.tab('Last month');
  await phone
    .role('button', new RegExp(phone.t('Present')))
    .first()
    .click();
  await look('day-detail');
  await phone.tab('Profile');
  await look('profile');
  await phone.tap('Change password');
  await look('change-password');
});
