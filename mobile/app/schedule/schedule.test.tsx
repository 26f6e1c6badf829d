import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, weekOf } from '@workforce/core/dates';
import { dateInZone } from '@workforce/core/zone';
import { install, openTab, restartApp, setConnected, signIn } from '@/testing/app';

function swipe(distance) {
  const area = screen.getByRole('heading', { name: 'Schedule' });
  const at = (pageX) => ({ nativeEvent: { pageX, pageY: 400 } });
  let view = area;
  while (!view.props.onMoveShouldSetResponderCapture) view = view.parent;
  view.props.onStartShouldSetResponderCapture(at(200));
  if (view.props.onMoveShouldSetResponderCapture(at(200 + distance)))
    view.props.onResponderRelease(at(200 + distance));
}

test('all three views open after a cold start offline, and a swipe turns the week', async () => {
  const server = await install();
  const worker = await server.addUser();
  const night = await server.configure('shifts', { name: 'Night', start: '22:00', end: '06:00' });
  const today = dateInZone(Date.now(), server.org.timezone);
  const week = weekOf(addDays(today, 7), server.org.weekStart);
  await server.admin.post('/schedule', {
    ...week,
    userIds: [worker.id],
    shiftId: night.id,
    offWeekdays: [5],
  });
  await signIn(worker);
  await openTab('Schedule');
  await screen.findByText('0 shifts · 0 off days');
  swipe(-120);
  await screen.findByText('6 shifts · 1 off day');

  setConnected(false);
  restartApp();
  fireEvent.press(await screen.findByText('Next shift'));
  await screen.findByText('6 shifts · 1 off day');
  await openTab('Day');
  await screen.findByText('Until 06:00 next day');
  await openTab('Month');
  expect(await screen.findAllByRole('button', { name: /^Sunday.* Night · 22:00/ })).toHaveLength(2);
});
