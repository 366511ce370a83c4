import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {spawnStandIn} from '../../server/test/remote';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('../test/memory').memoryStorage,
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only'},
  getGenericPassword: async () => false,
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const PATIENCE = {timeout: 20_000};
const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, {name}, PATIENCE));

// A real server answers when it will, so updates cannot all be wrapped in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

let server;
beforeAll(async () => {
  server = await spawnStandIn();
  process.env.API_URL = server.url;
  global.WebSocket = require(
    require.resolve('ws/package.json').replace('package.json', 'index.js'),
  );
});
afterAll(() => server.stop());

test("the phone's own modules take a doctor from Sign-in through every tab and a push to an arrival", async () => {
  const doctor = await server.doctor(await server.facility());
  const booking = await server.booking(doctor, '2027-05-24T09:00+03:00');
  const App = require('./App').default;
  const {pushChannel} = require('./services/push');
  pushChannel.permitted = false;
  render(<App />);

  fireEvent.changeText(
    await screen.findByLabelText('E-mail or username', {}, PATIENCE),
    doctor.username,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), doctor.password);
  await press('button', 'Sign in');
  for (const name of [
    'Upcoming',
    'Availability',
    'Notifications',
    'Profile',
    'Today',
  ]) {
    await press('tab', new RegExp(name));
    expect(await screen.findByRole('heading', {name})).toBeTruthy();
  }
  expect(
    require('react-native-keychain').setGenericPassword,
  ).toHaveBeenCalledWith(
    'session',
    expect.stringContaining('refreshToken'),
    expect.objectContaining({accessible: 'this device only'}),
  );

  await press('tab', /Notifications/);
  await screen.findByText(/^Notifications are turned off/);
  await screen.findByText('New booking', {}, PATIENCE);
  await press('button', 'Dismiss');
  await waitFor(() =>
    expect(screen.queryByText(/^Notifications are turned off/)).toBeNull(),
  );

  const [notification] = (await doctor.api('GET', '/notifications')).items;
  pushChannel.emit('open', notification);
  await waitFor(
    async () =>
      expect((await doctor.api('GET', '/notifications')).unreadCount).toBe(0),
    PATIENCE,
  );
  Linking.openURL.mockResolvedValue(undefined);
  await press(/button|link/, /555 0142/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550142');
  await press('button', 'Mark arrived');
  await waitFor(
    async () =>
      expect((await doctor.api('GET', `/bookings/${booking.id}`)).status).toBe(
        'arrived',
      ),
    PATIENCE,
  );
}, 180_000);
