import { PEOPLE, SHIFTS, SITES } from '../server/src/demo/cast';
import { AT_SITE, expect, today, TWO_KM_AWAY } from './support/fixtures';
import { toServer } from './support/phone';
import { clockIn, hire } from './support/staff';
import { sideTour } from './support/tour';

const TILES = [
  'Crew',
  'Audit trail',
  'Approvals',
  'Leave',
  'Requests',
  'Projects',
  'Tasks',
  'Forms',
  'My Day',
];
const fileName = (title) => title.toLowerCase().replace(' ', '-');

sideTour('what can stop a punch', async ({ phone, demo, context, look }) => {
  const adel = await hire(demo, 'Adel Zaki');
  await clockIn(adel, new Date(`${today(-2)}T08:00+03:00`).toISOString());
  await phone.signIn(adel.user.username);
  await expect(phone.button('Clock out')).toBeVisible();
  await look('stop-forgotten');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await phone.tab('Clock');
  await expect(phone.text('Location is not allowed')).toBeVisible();
  await look('stop-denied');
  await context.setGeolocation({ ...AT_SITE, accuracy: 400 });
  await context.grantPermissions(['geolocation']);
  await phone.tap('Try again');
  await expect(phone.text('Looking for GPS')).toBeVisible();
  await look('stop-searching');
  await context.setGeolocation(TWO_KM_AWAY);
  await expect(phone.text('Move closer to punch.')).toBeVisible();
  await phone.tap('Clock out');
  await expect(phone.text('Outside site area')).toHaveCount(2);
  await look('stop-outside');

  await context.setGeolocation(AT_SITE);
  await phone.tab('Home');
  await phone.tap('Clock out');
  await expect(phone.button('Clock in')).toBeEnabled();
  await look('stop-closed');
  await context.setOffline(true);
  await clockIn(adel);
  await phone.tap('Clock in');
  await expect(phone.button('Clock out')).toBeEnabled();
  await look('stop-queued');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await look('stop-sign-out');
  await phone.tap('Sign out');
  await expect(phone.button('Show waiting punches')).toBeVisible();
  await look('stop-signed-out');
  await phone.tap('Show waiting punches');
  await look('stop-waiting');
  await phone.tap('Close');

  await context.setOffline(false);
  await phone.signIn(adel.user.username);
  await expect(phone.button('Dismiss')).toBeVisible();
  await look('stop-rejected');
});

sideTour('a newcomer’s empty screens', async ({ phone, page, demo, look }) => {
  const { user } = await hire(demo, 'Dina Zaki', { role: 'manager', isFieldEngineer: true });
  await phone.signIn(user.username);
  for (const title of ['Home', 'Attendance', 'History', 'Schedule', 'Team', 'Day', 'My schedule']) {
    await phone.tab(title);
    await look(`empty-${fileName(title)}`);
  }
  for (const title of [...TILES, 'Sync']) {
    await phone.tile(title);
    await look(`empty-${fileName(title)}`);
  }
  await phone.tab('Profile');
  await phone.role('switch', 'Lock the app').click();
  await expect(phone.role('switch', 'Lock the app')).toBeChecked();
  phone.unlocks = false;
  await page.reload();
  await expect(phone.text('The phone was not unlocked. Try again.')).toBeVisible();
  await look('locked');
});

sideTour('loading, failed and not downloaded', async ({ phone, page, context, look }) => {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  const isRead = (url) => toServer(url) && !/^\/(health|auth|config)/.test(url.pathname);
  await page.route(isRead, (route) => failing.then(() => route.fulfill({ status: 503 })));
  await phone.signIn('manager');
  await look('loading-home');
  await phone.tab('Schedule');
  await look('loading-schedule');
  fail();
  await phone.tile('Crew');
  await expect(phone.text('This could not be loaded')).toBeVisible();
  await look('failed-crew');
  await context.setOffline(true);
  await phone.tap('Manual punch');
  await look('offline-manual-punch');
  await phone.tap('Close');
  for (const title of ['Leave', 'Tasks']) {
    await phone.tile(title);
    await expect(phone.text('Not downloaded yet')).toBeVisible();
    await look(`offline-${fileName(title)}`);
  }
  await phone.tab('Schedule');
  await phone.tap('Assign');
  await look('offline-assign');
});

sideTour('long names', async ({ phone, demo, look }) => {
  const admin = await demo.as('admin');
  const rename = (kind, { id, ...fields }, name) => admin.put(`/admin/${kind}/${id}`, { ...fields, name });
  await rename('sites', SITES.northGate, 'King Abdullah Financial District, Parcel 4.07 Service Entrance');
  await rename('shifts', SHIFTS.morning, 'Early morning maintenance and inspection round');
  const name = 'Abdulrahman bin Mohammed bin Abdulaziz Al-Qahtani';
  const boss = await hire(demo, name, { username: 'boss', role: 'manager', supervisorId: PEOPLE.manager.id });
  const report = await hire(demo, 'عبد الرحمن بن محمد بن عبد العزيز آل عبد اللطيف القحطاني', {
    username: 'report',
    supervisorId: boss.user.id,
  });
  const userIds = [boss.user.id, report.user.id];
  await admin.post('/schedule', { userIds, from: today(-3), to: today(9), shiftId: SHIFTS.morning.id });
  await Promise.all([clockIn(boss), clockIn(report)]);

  await phone.signIn('boss');
  for (const title of ['Home', 'Clock', 'Attendance', 'Profile', 'Schedule', 'Month', 'Team', 'Week']) {
    await phone.tab(title);
    await look(`long-${fileName(title)}`);
  }
  await phone.tap('Copy week');
  await look('long-copy-week');
  await phone.tap('Close');
  await phone.tile('Crew');
  await look('long-crew');
  await phone.tap(new RegExp(report.user.name));
  await look('long-person');
  await phone.tap('Manual punch');
  await phone.tap('Unlock and save');
  await look('long-manual-punch');
});
