import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchBrowserLink } from './browserLink';
import { serverAddress } from './serverAddress';

let configured = false;

/** Online means that our own server answers, or is not yet known not to. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  // Once, and before subscribing: configuring drops every listener, and the default polls Google.
  if (!configured) {
    NetInfo.configure({
      reachabilityUrl: `${serverAddress()}/health`,
      reachabilityMethod: 'GET',
      // A rate limit is still our server answering; a proxy's 502 is not.
      reachabilityTest: async (response) => response.ok || response.status === 429,
      useNativeReachability: false,
    });
    configured = true;
  }

  let online: boolean | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const now = isConnected !== false && isInternetReachable !== false;
    if (now === online) return;
    online = now;
    onChange(now);
  });
  const stopBrowser = watchBrowserLink(() => void NetInfo.refresh());

  return () => {
    stopNetInfo();
    stopBrowser();
  };
}

export function watchForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}
