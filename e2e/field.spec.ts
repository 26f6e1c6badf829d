import sharp from 'sharp';
import { cameraFile, shootWith } from './support/camera';
import { expect, test, today } from './support/fixtures';
import { tour } from './support/tour';

const containing = (phone, text) => phone.role('button', new RegExp(text)).last();

async function takePhotos(page, phone, count, file) {
  const taken = phone.role('button', new RegExp(`^${phone.t('Remove photo')}`));
  for (let left = count; left > 0; left--) {
    const before = await taken.count();
    await shootWith(page, () => phone.tap('Take photo'), file);
    await expect(taken).toHaveCount(before + 1);
  }
}

async function choose(page, phone, label, option) {
  await phone.field(label).click();
  await page.getByText(option, { exact: true }).last().click();
}

const firstVisit = async (demo) =>
  (await (await demo.as('engineer')).get('/visits')).visits.find(({ date }) => date === today());

test('check 12: a check-in with 2 photos shows 1 in progress, and recolours the marker', async ({
  page,
  phone,
  demo,
}) => {
  const marker = (status) => phone.button(`Al Noor Clinic · ${status}`);
  const colourOf = (status) =>
    marker(status).evaluate((pin) => getComputedStyle(pin.firstElementChild).backgroundColor);
  const count = (status) =>
    phone
      .text(status)
      .locator('..')
      .filter({ hasText: new RegExp(`^${status}\\d+$`) });
  await phone.signIn('engineer');
  await phone.tile('My Day');
  await expect(count('Pending')).toHaveText('Pending3');
  await phone.tab('Map');
  const pendingColour = await colourOf('Pending');
  await marker('Pending').click();
  await phone.tap('Check in');
  await takePhotos(page, phone, 2, await cameraFile(2, 2000));
  await phone.tap('Check in');
  await expect(phone.text('Checked in')).toBeVisible();
  await phone.tap('Back');
  await expect(count('In progress')).toHaveText('In progress1');
  expect(await colourOf('In progress')).not.toBe(pendingColour);

  await expect.poll(() => firstVisit(demo)).toMatchObject({ status: 'in_progress', checkInPhotoCount: 2 });
  const [photoId] = (await firstVisit(demo)).photoIds;
  const { base64 } = await (await demo.as('manager')).get(`/media/${photoId}/inline`);
  const { width, height } = await sharp(Buffer.from(base64, 'base64')).metadata();
  expect(Math.max(width, height)).toBe(1600);
});

test('a visit’s photos survive a restart and stop at five, and the visit is finished offline', async ({
  page,
  phone,
  demo,
  context,
}) => {
  test.slow();
  const file = await cameraFile(2, 300);
  async function openCheckIn() {
    await phone.tile('My Day');
    await phone.tap('Open next visit');
    await phone.tap('Check in');
    await expect(phone.text('Photos')).toBeVisible();
  }
  await phone.signIn('engineer');
  await openCheckIn();
  await phone.tap('Check in');
  await expect(phone.text('Take at least one photo.')).toBeVisible();
  await takePhotos(page, phone, 5, file);
  await expect(phone.button('Take photo')).toBeHidden();
  await page.waitForTimeout(500);
  await page.reload();
  await openCheckIn();
  await expect(phone.button('Remove photo 5')).toBeVisible();

  await context.setOffline(true);
  await phone.tap('Check in');
  await phone.tap('Add notes');
  await phone.field('Notes').fill('Filter blocked');
  await phone.tap('Save notes');
  await phone.tap('Check out');
  await takePhotos(page, phone, 1, file);
  await phone.field('Outcome').fill('Filter replaced');
  await phone.tap('Check out');
  await expect(phone.text('Checked out')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('1 of 3 done')).toBeVisible();
  await expect(phone.text('Next: Olaya Bakery')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => firstVisit(demo))
    .toMatchObject({
      status: 'done',
      notes: 'Filter blocked',
      outcome: 'Filter replaced',
      photoIds: { length: 6 },
    });
});

test('a form’s draft survives a restart, is submitted offline, and is read by its approver', async ({
  page,
  phone,
  demo,
  context,
}) => {
  test.slow();
  await phone.signIn('employee');
  await expect(phone.button('My Day')).toBeHidden();
  await phone.tile('Forms');
  await containing(phone, 'Site safety check').click();
  await phone.tap('Submit');
  await expect(phone.text('This is required.')).toHaveCount(4);
  await phone.field('Area checked').fill('Loading bay');
  await phone.field('Fire extinguishers').fill('١٢');
  await phone.field('Next check').fill('2030-03-09');
  await choose(page, phone, 'Condition', 'Needs repair');
  await takePhotos(page, phone, 1);
  await phone.tap('Save draft');
  await expect(phone.button('Save draft')).toBeHidden();

  await page.reload();
  await phone.tile('Forms');
  await phone.tab('Drafts');
  await context.setOffline(true);
  await containing(phone, 'Site safety check').click();
  await phone.role('checkbox', 'I checked this in person').click();
  await phone.tap('Submit');
  await expect(phone.text('No drafts')).toBeVisible();
  await phone.tab('Submitted');
  await expect(phone.text('Queued')).toBeVisible();
  await context.setOffline(false);
  await expect(phone.text('Pending')).toBeVisible();
  const { assignments } = await (await demo.as('employee')).get('/forms');
  expect(assignments.find(({ status }) => status === 'submitted').values).toEqual({
    area: 'Loading bay',
    extinguishers: 12,
    nextCheck: '2030-03-09',
    condition: 'repair',
    exit: expect.any(String),
    inPerson: true,
  });

  await phone.signOut();
  await phone.signIn('supervisor');
  await phone.tile('Approvals');
  await containing(phone, 'Site safety check').click();
  await expect(phone.text('Loading bay')).toBeVisible();
  await expect(page.locator('img[alt="Fire exit 1"]')).toBeVisible();
});

tour('forms and My Day', async ({ page, phone, look }) => {
  await phone.signIn('engineer');
  await phone.tile('My Day');
  await phone.tap('Open next visit');
  await phone.tap('Check in');
  await takePhotos(page, phone, 2, await cameraFile(2, 300));
  await look('visit-check-in');
  await phone.tap('Check in');
  await expect(phone.text('Checked in')).toBeVisible();
  await look('visit');
  await phone.tap('Back');
  await containing(phone, 'Malaz School').click();
  await phone.tap('Skip visit');
  await phone.field('Reason').fill('Closed for the holiday');
  await phone.tap('Skip visit');
  await expect(phone.text('Skipped')).toBeVisible();
  await phone.tap('Back');
  await look('my-day');
  await phone.tab('Map');
  await page.mouse.wheel(0, 400);
  await look('my-day-map');
  await phone.tile('Forms');
  await look('forms');
  await containing(phone, 'Site safety check|فحص سلامة الموقع').click();
  await expect(phone.button('Save draft')).toBeVisible();
  await look('form');
});
