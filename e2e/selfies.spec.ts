import sharp from 'sharp';
import { cameraFile, shootWith } from './support/camera';
import { expect, test, today } from './support/fixtures';
import { phoneIn, toServer } from './support/phone';
import { tour } from './support/tour';

const requireSelfies = async (demo) => (await demo.as('admin')).put('/admin/org', { selfieRequired: true });

async function newSelfies(demo) {
  const { selfies } = await (await demo.as('employee')).get(`/selfies?from=${today(-1)}&to=${today(1)}`);
  return selfies.filter(({ at }) => Date.now() - Date.parse(at) < 180_000);
}

test('check 2: with a selfie required, taking one clocks in and syncs', async ({ phone, page, demo }) => {
  await requireSelfies(demo);
  await phone.signIn('employee');
  await phone.tab('Clock');
  const chooser = await shootWith(page, () => phone.tap('Clock in'), Buffer.from('not a picture'));
  await expect(phone.text('The photo could not be read')).toBeVisible();
  expect(chooser.isMultiple()).toBe(false);
  await shootWith(page, () => phone.tap('Take selfie'));
  await shootWith(page, () => phone.tap('Retake'), await cameraFile(3));
  expect(await newSelfies(demo)).toEqual([]);

  await phone.tap('Use selfie and clock in');
  await expect(phone.text('Synced')).toBeVisible();
  await expect(phone.text('In')).toBeVisible();
  const selfies = await newSelfies(demo);
  expect(selfies).toMatchObject([{ flags: [], review: null }]);
  const { base64 } = await (await demo.as('supervisor')).get(`/media/${selfies[0].fileId}/inline`);
  const { width, height, exif } = await sharp(Buffer.from(base64, 'base64')).metadata();
  expect({ width, height, exif }).toEqual({ width: 720, height: 960, exif: undefined });

  await phone.tap('Clock out');
  await expect(phone.text('Synced')).toHaveCount(2);

  // The verdict comes back to the employee's own day.
  const punchIds = (await newSelfies(demo)).map(({ punchId }) => punchId);
  await (
    await demo.as('supervisor')
  ).post('/selfies/verdicts', { punchIds, verdict: 'disputed', reason: 'Too dark' });
  await page.reload();
  await phone.tab('Attendance');
  await expect(phone.button(/Disputed\. Hours are unchanged\..*Too dark.*Layla Haddad/)).toBeVisible();
  await phone.tap(/Too dark/);
  await expect(phone.role('heading', 'Your selfie')).toBeVisible();
  await expect(phone.button('Accept')).toBeHidden();
});

test('an offline selfie on a project survives a restart and a lost reply: one punch, one photo', async ({
  phone,
  page,
  demo,
}) => {
  await requireSelfies(demo);
  await phone.signIn('employee');
  await phone.tile('Projects');
  const punchIn = phone.button(/^Punch in/).first();
  await expect(punchIn).toBeVisible();
  await page.route(toServer, (route) => route.abort());
  await shootWith(page, () => punchIn.click());
  await phone.tap('Use selfie and clock in');
  await phone.tab('Home');
  await expect(phone.text('1 queued')).toBeVisible();

  await page.unroute(toServer);
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await page.route('**/punches', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.reload();
  await phone.tap('1 queued');
  await expect(async () => {
    if (await phone.button('Sync now').isVisible()) await phone.tap('Sync now');
    await expect(phone.text('Everything is synced')).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(await newSelfies(demo)).toMatchObject([{ flags: [], fileId: expect.any(String) }]);
});

test('the demo page turns selfies on, and stands in for the camera', async ({ page, demo }) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto(demo.origin);
  const phone = phoneIn(page.frameLocator('iframe'));
  await phone.signIn('employee');
  await phone.tab('Clock');
  await page.getByLabel('Require a selfie').check();
  await expect(phone.text('A selfie is needed to clock in')).toBeVisible();
  await page.getByLabel('The camera').selectOption('denied');
  await phone.tap('Clock in');
  await expect(phone.button('Open settings')).toBeVisible();
  await page.getByLabel('The camera').selectOption({ index: 0 });
  await phone.tap('Take selfie');
  await phone.tap('Use selfie and clock in');
  await expect(phone.text('Synced')).toBeVisible();
  expect(await newSelfies(demo)).toMatchObject([{ flags: [] }]);
});

tour('selfies', async ({ page, phone, demo, look }) => {
  await requireSelfies(demo);
  const supervisor = await demo.as('supervisor');
  const waiting = async () => (await supervisor.get('/selfies/pending')).selfies;
  const [flagged, ...others] = await waiting();
  await phone.signIn('supervisor');
  await phone.tab('Clock');
  await look('selfie-clock');
  await shootWith(page, () => phone.tap('Clock in'));
  await expect(phone.button('Retake')).toBeVisible();
  await look('selfie-preview');
  await phone.tap('Close');

  await phone.tile('Selfies');
  await expect(phone.text('Selfie used before')).toBeVisible();
  await look('selfie-review');
  await phone.button('Accept').nth(1).click();
  await expect.poll(waiting).toHaveLength(others.length);
  await phone.tab('Grid');
  await phone.tap('Select unflagged');
  await look('selfie-grid');
  await phone.tap(new RegExp(`^${phone.t('Accept')} \\(`));
  await expect.poll(waiting).toMatchObject([{ punchId: flagged.punchId }]);

  await phone.tab('One by one');
  await phone.button(new RegExp(flagged.person.name)).click();
  await phone.tap('Day detail');
  await expect(phone.text('Waiting for review')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Dispute');
  await expect(phone.field('Reason')).toBeVisible();
  await phone.tap('Dispute');
  await expect(phone.text('This is required.')).toBeVisible();
  await phone.tap('Not taken just then');
  await look('selfie-dispute');
  await phone.tap('Dispute');
  await expect(phone.text('No selfies to review')).toBeVisible();
  await expect.poll(waiting).toEqual([]);
});
