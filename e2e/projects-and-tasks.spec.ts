import { AT_SITE, expect, test, today } from './support/fixtures';
import { clockIn } from './support/staff';
import { tour } from './support/tour';

function punchOn(page, phone, project, action) {
  const card = page.getByTestId('project').filter({ hasText: project });
  return card.getByRole('button', { name: phone.t(action) }).click();
}

const openEntry = (phone, title) => phone.role('button', new RegExp(title)).click();

test('a shift shares its position, then moves between projects offline', async ({
  page,
  phone,
  demo,
  context,
}) => {
  const employee = await demo.as('employee');
  const at = new Date(Date.now() - 360_000).toISOString();
  await clockIn(employee, at);

  const ping = page.waitForResponse('**/pings');
  const readAhead = page.waitForResponse('**/teammates');
  await phone.signIn('employee');
  expect((await ping).status()).toBe(200);
  expect((await ping).request().postDataJSON()).toEqual({ lat: AT_SITE.latitude, lng: AT_SITE.longitude });
  await expect(phone.text(/^Your supervisors see your location/)).toBeVisible();
  await readAhead;

  await context.setOffline(true);
  await phone.tile('Projects');
  await punchOn(page, phone, 'Lobby refit', 'Punch in');
  await punchOn(page, phone, 'Gate barrier upgrade', 'Punch in');
  await expect(phone.text('2 queued')).toBeVisible();
  await expect(phone.text('Running')).toHaveCount(1);
  await phone.tab('Home');
  await phone.tap(/^Active project.*Gate barrier upgrade/);
  await punchOn(page, phone, 'Gate barrier upgrade', 'Punch out');
  await expect(phone.text('3 queued')).toBeVisible();
  await context.setOffline(false);
  await expect(phone.text(/^\d queued$/)).toBeHidden();

  const { projects } = await employee.get('/projects');
  const { days } = await employee.get(`/attendance?from=${today(-1)}&to=${today(1)}`);
  const [unbooked, lobby, gate] = days.flatMap((day) => day.spans).filter(({ start }) => start >= at);
  const nameOf = (span) => projects.find(({ id }) => id === span.projectId)?.name;
  expect([unbooked, lobby, gate].map(nameOf)).toEqual([undefined, 'Lobby refit', 'Gate barrier upgrade']);
  expect(lobby.end).toBe(gate.start);
  expect(gate.end).not.toBeNull();
});

test('a manager assigns a task, completes it and holds a meeting, all offline', async ({
  page,
  phone,
  demo,
  context,
}) => {
  const readAhead = page.waitForResponse('**/teammates');
  await phone.signIn('manager');
  await readAhead;
  await phone.tile('Tasks');
  await expect(phone.text('No tasks here')).toBeVisible();
  await context.setOffline(true);
  await phone.tap('New task');
  await phone.field('Title').fill('Oil the hinges');
  await phone.field('Assignee').click();
  await phone.text('Omar Farouk').click();
  await phone.tab('Urgent');
  await phone.tap('Save task');
  await openEntry(phone, 'Oil the hinges');
  await phone.tap('Complete task');
  await phone.tap('Complete task');
  await expect(phone.text('This is required.')).toBeVisible();
  await phone.field('Outcome').fill('All six');
  await phone.tap('Complete task');
  await expect(phone.button('Complete task')).toHaveCount(0);
  await phone.tap('Close');

  await phone.tab('Meetings');
  await phone.tap('New meeting');
  await phone.field('Title').fill('Handover');
  await phone.field('Starts at').fill('10:00');
  await phone.field('Ends at').fill('09:00');
  await phone.tap('Save meeting');
  await expect(phone.text('A meeting must end after it starts.')).toBeVisible();
  await phone.field('Ends at').fill('11:00');
  await phone.field('Search by name').fill('Omar');
  await phone.role('checkbox', /Omar Farouk/).click();
  await phone.tap('Save meeting');
  await openEntry(phone, 'Handover');
  await phone.tap('Complete meeting');
  await phone.field('Outcome').fill('Keys passed on');
  await phone.tap('Complete meeting');
  await expect(phone.button('Complete meeting')).toHaveCount(0);
  await context.setOffline(false);
  await expect(phone.text('Queued')).toHaveCount(0);

  const employee = await demo.as('employee');
  expect((await employee.get('/tasks')).tasks).toContainEqual(
    expect.objectContaining({
      title: 'Oil the hinges',
      priority: 'urgent',
      status: 'done',
      outcome: 'All six',
    }),
  );
  expect((await employee.get('/meetings')).meetings).toContainEqual(
    expect.objectContaining({ start: `${today()}T07:00:00.000Z`, status: 'held', outcome: 'Keys passed on' }),
  );
});

tour('projects, tasks and meetings', async ({ page, phone, look }) => {
  await phone.signIn('employee');
  await phone.tile('Projects');
  await punchOn(page, phone, 'Gate barrier upgrade', 'Punch in');
  await expect(phone.button('Punch out')).toBeEnabled();
  await look('projects');
  await phone.tab('Home');
  await look('dashboard-project');
  await phone.tile('Tasks');
  await expect(phone.text('Overdue')).toHaveCount(1);
  await look('tasks');
  await openEntry(phone, 'Replace the gate camera');
  await look('task-detail');
  await phone.tap('Start task');
  await expect(phone.button('Start task')).toBeHidden();
  await phone.tap('Close');
  await phone.tap('New task');
  await look('task-form');
  await phone.tap('Close');
  await phone.tab('Meetings');
  await look('meetings');
  await phone.tap('New meeting');
  await look('meeting-form');
});
