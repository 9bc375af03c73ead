import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './address';

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo would ping an outside host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
