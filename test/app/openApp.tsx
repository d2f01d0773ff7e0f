import { format } from 'node:util';
import { sessionFor } from '@/auth/useSession';
import { alertRelayFor } from '@/features/alerts/AlertRelay';
import { catchUpInBackground } from '@/features/alerts/catchUpInBackground';
import { deviceServices } from '@/services/deviceServices';
import { ServicesContext } from '@/services/AppServices';
import { devicePushChannel } from '@/services/push/devicePushChannel';
import { when } from '@/utils/when';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLinkingURL } from 'expo-linking';
import { act, cleanupAsync, renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions, Linking } from 'react-native';
import { phone } from '../standIns/phoneSystem';

export const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const resizeWindow = (width, height) =>
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });

const complaints = [];
for (const level of ['warn', 'error'])
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));

let running;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  phone.reset();
  resizeWindow(390, 844);
  await AsyncStorage.clear();
});

afterEach(async () => {
  await closeApp();
  expect(complaints.splice(0)).toEqual([]);
});

export async function closeApp() {
  await cleanupAsync();
  // As when the system ends the app, whose reminders then stay set.
  if (running) running.services.pushChannel = { showUnread() {} };
  await running?.session.close();
  running = undefined;
  appStateListeners.clear();
}

/** Starts the phone's own services as the production entry does, with no screen yet. */
export async function startInBackground(server) {
  await closeApp();
  const device = { ...deviceServices(server.link.apiUrl), ...server.link };
  const services = { ...device, pushChannel: devicePushChannel(device) };
  alertRelayFor(services);
  catchUpInBackground(services);
  running = { services, session: sessionFor(services) };
  return running;
}

/** Leaves the phone signed in, with its records on the disk and the app closed. */
export async function signInEarlier(server, signedIn) {
  const { session } = await startInBackground(server);
  await session.enter(signedIn);
  await Promise.all([
    when(session.state.getState().account.sync.state, ({ hasCopy }) => hasCopy),
    jest.advanceTimersByTimeAsync(100),
  ]);
  await closeApp();
}

/** Starts the app afresh and draws it, as a tap on its icon or on the link to `path` would. */
export async function openApp(server, path = undefined) {
  const { services } = await startInBackground(server);
  const link = path ? `keyturn:/${path}` : null;
  getLinkingURL.mockReturnValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
  renderRouter('./src/app', {
    initialUrl: null,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settle();
}

/** In rounds, as what one draws may start more work. */
export async function settle() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(25));
}
