import type { TabLink } from './TabLink';

/** A phone runs one copy of the app. */
export const tabs: TabLink = {
  withLock: (_name, work) => work(),
  openChannel: () => ({ post() {}, close() {} }),
};
