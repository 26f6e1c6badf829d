import { execFileSync } from 'node:child_process';
import { MINUTE_MS, toInstant } from '@workforce/core/dates';
import { parse } from 'csv-parse/sync';
import { PEOPLE } from '../server/src/demo/cast';
import { apiAs, startCommand, WORKFORCE } from './support/command';
import { expect, test, today } from './support/fixtures';
import { DESKTOP, openPortal } from './support/portal';
import { clockIn, hire } from './support/staff';

const GATE = { lat: 24.7743, lng: 46.7386, accuracyM: 10 };

test.use({ viewport: DESKTOP });

const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

/** As Excel saves it in much of the world. The supervisor stands on the last row. */
function staffFile(supervisor = 'boss') {
  const workers = Array.from({ length: 198 }, (_, index) => `Worker ${index};w${index};employee;boss`);
  const lines = [
    'Staff list;;;',
    'Name;Username;Role;Supervisor',
    `سارة الحربي;00123;;${supervisor}`,
    ...workers,
    'The Boss;boss;supervisor;',
  ];
  return { name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(`\ufeff${lines.join('\r\n')}`) };
}

const punch = (api, kind, at) => api.post('/punches', { kind, at, sentAt: toInstant(Date.now()), ...GATE });

test('from init, an admin sets up 200 people, a worker clocks in, and payroll gets its file', async ({
  page,
  folder,
}) => {
  test.slow();
  const password = 'a long admin password';
  const init = [
    'init',
    '--data',
    folder,
    '--org',
    'Najd Facilities',
    '--timezone',
    'Asia/Riyadh',
    '--admin',
    'huda',
  ];
  execFileSync(process.execPath, [WORKFORCE, ...init], {
    env: { ...process.env, WORKFORCE_ADMIN_PASSWORD: password },
  });
  const server = await startCommand(['serve', '--data', folder, '--host', '127.0.0.1', '--port', '0']);
  try {
    const portal = await openPortal(page, server.origin, { username: 'huda', password });
    const workday = today(-1);

    await page.getByRole('link', { name: 'Add a site' }).click();
    await portal.press('Add site');
    await portal.fill({ Name: 'North Gate', Coordinates: '24.7743, 46.7386' });
    await portal.save();

    await portal.go('Shifts');
    await portal.press('Add shift');
    await portal.fill({ Name: 'Morning', Starts: '08:00', Ends: '17:00', 'Unpaid break, in minutes': '٦٠' });
    await portal.save();

    await portal.go('People');
    await portal.press('Import people');
    expect(await portal.download('Download template')).toContain('username,name');
    await page.locator('[type=file]').setInputFiles(staffFile('nobody'));
    await expect(portal.row('nobody')).toContainText(/3.*supervisor.*Nobody in the file/);
    await page.locator('[type=file]').setInputFiles(staffFile());
    await expect(page.getByRole('button', { name: '200 New' })).toBeVisible();
    await portal.press(/staff\.csv/);
    await expect(page.getByText('Imported. New: 200.')).toBeVisible({ timeout: 90_000 });
    const passwords = rowsOf(await portal.download('Download passwords'));
    await portal.save('Close');

    await portal.go('Schedule');
    await portal.pick('People', 'Team of');
    await portal.fill({ 'First day': workday });
    for (const day of ['Friday', 'Saturday']) await portal.field(day).uncheck();
    await portal.press('Assign');
    await expect(page.getByText('Saved.')).toBeVisible();

    const worker = await apiAs(
      server.origin,
      '00123',
      passwords.find(({ username }) => username === '00123').password,
    );
    await punch(worker, 'in', `${workday}T08:00:00+03:00`);
    await punch(worker, 'out', `${workday}T18:00:00+03:00`);
    await punch(worker, 'in', toInstant(Date.now() - MINUTE_MS));

    await page.reload();
    await portal.go('Today');
    await portal.press('1 Clocked in');
    await expect(portal.row('سارة الحربي')).toBeVisible();
    await expect(page.getByText('Set up next')).toBeHidden();

    await portal.go('Timesheets');
    await portal.fill({ 'First day': workday, 'Last day': workday, Search: 'ساره' });
    await expect(portal.row('سارة الحربي')).toContainText(/9h 0m.*1h 0m/);
    const timesheet = rowsOf(await portal.download('Download for payroll'));
    expect(timesheet).toHaveLength(201);
    expect(timesheet.find(({ username }) => username === '00123')).toMatchObject({
      name: 'سارة الحربي',
      date: workday,
      workedMin: '540',
      overtimeMin: '60',
    });

    expect(portal.policy).toMatch(/default-src 'none'; script-src 'self';/);
    expect(portal.blocked).toEqual([]);
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
  } finally {
    await server.stop();
  }
});

test('a non-admin, a reporting loop, losing the last admin and deleting what is in use are refused with the cause', async ({
  page,
  demo,
}) => {
  await openPortal(page, demo.origin, { username: 'manager' });
  await expect(page.getByRole('alert')).toContainText('The portal is for admins');
  const portal = await openPortal(page, demo.origin);
  page.on('dialog', (dialog) => dialog.accept());

  await portal.go('People');
  await portal.press(PEOPLE.manager.name);
  await portal.pick('Reports to', 'Omar');
  await portal.press('Save');
  await expect(portal.panel).toContainText('This would make a loop');
  await portal.save('Close');

  await portal.press(PEOPLE.admin.name);
  await page.getByRole('switch', { name: /^Admin/ }).uncheck();
  await portal.press('Save');
  await expect(portal.panel).toContainText('This is the last admin');
  await portal.save('Close');

  await portal.go('Shifts');
  await portal.press('Morning');
  await portal.press('Delete');
  await expect(portal.panel).toContainText('because scheduled days refer to it');
});

test('what the admin sets up reaches a phone, and what the phone sends comes back', async ({
  page,
  demo,
}) => {
  const [admin, engineer] = [await demo.as('admin'), await demo.as('engineer')];
  await admin.put(`/admin/users/${admin.user.id}`, { role: 'manager' });
  const portal = await openPortal(page, demo.origin);
  page.on('dialog', (dialog) => dialog.accept());
  async function add(section, button, values, finish) {
    await portal.go(section);
    await portal.press(button);
    await portal.fill(values);
    await finish?.();
    await portal.save();
  }
  const pickEngineer = (label) => () => portal.pick(label, 'Priya');

  await add('Holidays', 'Add holiday', { 'Name in English': 'Founding Day', Date: today(300) });
  await add('Projects', 'Add project', { Name: 'Harbour' }, pickEngineer('People'));
  await add(
    'Visits',
    'Add visit',
    { Customer: 'Oasis Mall', Coordinates: '24.7, 46.7' },
    pickEngineer('Field engineer'),
  );
  await expect(portal.row('Oasis Mall')).toContainText('Priya Nair');
  expect(JSON.stringify(await engineer.get('/projects'))).toContain('Harbour');

  await add('Leave types', 'Add leave type', { 'Name in English': 'Study', 'Days a year': '5' });
  await portal.go('People');
  await portal.press(PEOPLE.engineer.name);
  await portal.fill({ Study: '7.5' });
  await portal.press('Save leave days');
  await expect(page.getByText('Saved.')).toBeVisible();
  await portal.save('Close');
  expect((await engineer.get('/leave')).balances.map(({ entitled }) => entitled)).toContain(7.5);

  await add(
    'Form templates',
    'Add template',
    { 'Name in English': 'Van check', 'In English': 'Fuel' },
    async () => {
      await portal.field('Kind of answer').selectOption('select');
      for (const [index, label] of ['Full', 'Empty'].entries())
        await page
          .getByLabel('In English', { exact: true })
          .nth(index + 1)
          .fill(label);
    },
  );
  await add('Approval chains', 'Form', {}, async () => {
    await portal.field('Decided by').selectOption('person');
    await portal.pick('Person', 'Priya');
  });
  await portal.go('Form answers');
  await portal.press('Assign a form');
  await portal.field('Form').selectOption({ label: 'Van check' });
  await portal.pick('People', 'Priya');
  await portal.save('Assign');

  // The chain names only the requester, so the form falls to the admin.
  const { assignments, templates } = await engineer.get('/forms');
  const {
    id: templateId,
    fields: [{ key, options }],
  } = templates.find(({ title }) => title === 'Van check');
  const form = assignments.find((each) => each.templateId === templateId);
  await engineer.post(`/forms/${form.id}/submit`, {
    templateVersion: 1,
    values: { [key]: options[1].value },
  });
  await portal.go('Requests');
  await portal.row('Van check').getByRole('button').click();
  await expect(portal.panel).toContainText('FuelEmpty');
  await portal.save('Send decision');
  expect((await engineer.get(`/forms/${form.id}`)).assignments[0].approval).toBe('approved');

  await add('People', 'Add person', { Name: 'Zaid', Username: 'zaid', Password: 'zaid-password' }, () =>
    portal.pick('Reports to', 'Huda'),
  );
  const openDay = today(-3);
  await punch(await apiAs(demo.origin, 'zaid', 'zaid-password'), 'in', `${openDay}T09:00:00+03:00`);
  await portal.go('Timesheets');
  await portal.fill({ 'First day': openDay, 'Last day': openDay });
  await portal.press(/With Open days/);
  await portal.press('Zaid');
  await portal.panel.getByRole('row').getByRole('button').click();
  await portal.fill({ Time: '17:00', Reason: 'Phone was lost' });
  await portal.press('Save');
  await expect(portal.panel).toContainText('Worked 8h 0m');
  expect((await admin.get('/audit')).entries[0]).toMatchObject({
    actorId: admin.user.id,
    reason: 'Phone was lost',
  });
});

test('an admin settles an Open day of someone with no supervisor, and voids the punch again', async ({
  page,
  demo,
}) => {
  const adel = await hire(demo, 'Adel Zaki', { supervisorId: null });
  const date = today(-2);
  await clockIn(adel, new Date(`${date}T08:00+03:00`).toISOString());
  const portal = await openPortal(page, demo.origin);
  await portal.go('Timesheets');
  await portal.fill({ 'First day': date });
  await expect(portal.row('Adel Zaki')).toContainText('No clock-out');
  await portal.press('Adel Zaki');
  await portal.panel.getByRole('row').getByRole('button').first().click();
  await portal.fill({ Time: '17:00', Reason: 'Gate log' });
  await portal.press('Save');
  await expect(portal.panel).toContainText('Worked 9');

  await portal.press('Void');
  await portal.fill({ Reason: 'Wrong day' });
  await portal.press('Void punch');
  await expect(portal.panel).toContainText('Voided');
  expect((await adel.get('/audit')).entries).toMatchObject([
    { action: 'delete', actorId: PEOPLE.admin.id, reason: 'Wrong day' },
    { action: 'create', actorId: PEOPLE.admin.id, reason: 'Gate log' },
  ]);
});

test('settings and a selfie verdict are saved, the language switches at once, and a reset password ends the sign-in', async ({
  page,
  demo,
}) => {
  const admin = await demo.as('admin');
  const portal = await openPortal(page, demo.origin);
  await portal.go('Settings');
  await portal.fill({ 'Minutes of grace before someone is late': 'ten' });
  await portal.press('Save');
  await expect(page.getByText('Enter a whole number from 0 to 240.')).toBeVisible();
  await portal.fill({ 'Minutes of grace before someone is late': '10' });
  await portal.press('Save');
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
  expect((await admin.get('/admin/org')).graceMin).toBe(10);

  await portal.go('Selfies');
  await page.getByRole('row').getByRole('button').first().click();
  await portal.field('Verdict').selectOption('disputed');
  await portal.fill({ Reason: 'Another face' });
  await portal.save();
  const disputed = await admin.get(`/admin/selfies?from=${today(-7)}&to=${today()}&status=disputed`);
  expect(disputed.selfies.map(({ review }) => review.reason)).toContain('Another face');

  await portal.press('العربية');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page.getByRole('columnheader', { name: 'الشخص' })).toBeVisible();
  await portal.press('English');

  await admin.put(`/admin/users/${admin.user.id}`, { password: 'another password' });
  await portal.go('Holidays');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});
