import { fireEvent, screen } from '@testing-library/react-native';
import { dateInZone } from '@workforce/core/zone';
import { backend, install, openTab, signIn, tap } from '@/testing/app';

const mockCalls = [];

jest.mock('@rnmapbox/maps', () => {
  const { View } = jest.requireActual('react-native');
  mockCalls.push('loaded');
  return {
    setAccessToken: async (token) => mockCalls.push(`token ${token}`),
    setTelemetryEnabled: (enabled) => mockCalls.push(`telemetry ${enabled}`),
    MapView: (props) => <View {...props} testID="tiles" />,
    Camera: () => null,
    MarkerView: (props) => <View {...props} testID="marker" />,
  };
});

async function openMap(settings) {
  const server = await install({ settings });
  const engineer = await server.addUser({ isFieldEngineer: true });
  const date = dateInZone(Date.now(), server.org.timezone);
  await server.configure('visits', {
    engineerId: engineer.id,
    date,
    order: 1,
    customer: 'Clinic',
    ...backend.GATE,
  });
  await signIn(engineer);
  await tap('My Day');
  await openTab('Map');
}

test('with no token the markers are plotted, and Mapbox is never loaded', async () => {
  await openMap();
  await screen.findByRole('button', { name: 'Clinic · Pending' });
  expect(mockCalls).toEqual([]);
});

test('with a token, telemetry is turned off, and failed tiles leave the markers usable', async () => {
  await openMap({ mapboxToken: 'pk.test' });
  const tiles = await screen.findByTestId('tiles');
  expect(mockCalls).toEqual(['loaded', 'token pk.test', 'telemetry false']);
  expect(screen.getByTestId('marker').props.coordinate).toEqual([backend.GATE.lng, backend.GATE.lat]);

  fireEvent(tiles, 'mapLoadingError');
  expect(screen.queryByTestId('tiles')).toBeNull();
  await tap('Clinic · Pending');
  await screen.findByRole('button', { name: 'Check in' });
});
