import { sessionFor } from '@/auth/useSession';
import { ServicesContext } from '@/services/AppServices';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { memoryDevice } from '../standIns/memoryDevice';
import { when } from '../support/when';

const running = [];
afterEach(() => Promise.all(running.splice(0).map((session) => session.close())));

/** Draws the whole app at `path` against a `MemoryServer`, signed in if given a sign-in. */
export async function openApp(server, signedIn, path = '/', overrides = {}) {
  const services = memoryDevice({ ...server.link, ...overrides });
  const session = sessionFor(services);
  running.push(session);
  if (signedIn) {
    await session.enter(signedIn);
    await when(session.state.getState().account.sync.state, ({ hasCopy }) => hasCopy);
  }
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => {});
  return { services, session };
}

const fire = (element, event, payload = undefined) =>
  act(async () => void fireEvent(element, event, payload));

export const press = async (role, name) => fire(await screen.findByRole(role, { name }), 'press');

export const type = async (label, text) =>
  fire(await screen.findByLabelText(label), 'changeText', text);

export const chooseFromMenu = async (name, value) =>
  fire(await screen.findByRole('button', { name }), 'pressAction', {
    nativeEvent: { event: value },
  });
