import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back when the network comes or goes, and when the app returns to the front. */
export type WatchConnectivity = (report: (isConnected: boolean) => void) => () => void;

export function deviceConnectivity(apiUrl: string): WatchConnectivity {
  // Left alone, the library would probe a third party's server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return (report) => {
    let isConnected = true;
    const stopNetwork = NetInfo.addEventListener((state) => {
      isConnected = state.isConnected !== false;
      report(isConnected);
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') report(isConnected);
    });
    return () => {
      stopNetwork();
      foreground.remove();
    };
  };
}
