import type { TabLink } from './TabLink';

export const tabs: TabLink = {
  withLock: async (name, work) => navigator.locks.request(name, work),
  openChannel(name, hear) {
    let channel: BroadcastChannel | undefined = new BroadcastChannel(name);
    channel.onmessage = ({ data }) => hear(data);
    return {
      post: (message) => channel?.postMessage(message),
      close() {
        channel?.close();
        channel = undefined;
      },
    };
  },
};
