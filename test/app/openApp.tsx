import { sessionFor } from '@/auth/useSession';
import { ServicesContext } from '@/services/AppServices';
import { act, renderRouter } from 'expo-router/testing-library';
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
