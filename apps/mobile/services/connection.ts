import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './config';

// Online means that our server answers. Left alone, NetInfo asks Google or the operating system.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: (response) => Promise.resolve(response.ok),
  reachabilityShortTimeout: 2_000,
  useNativeReachability: false,
});

export const watchConnection = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );

export function recheckConnection(): void {
  void NetInfo.refresh();
}
