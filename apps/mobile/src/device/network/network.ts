import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchBrowserLink } from './browserLink';
import { serverAddress } from './serverAddress';

const watchers = new Set<(online: boolean) => void>();

// Configuring drops every listener, and the default polls a Google host: so first, and once.
let configured = false;

async function isHealthy({ ok, status }: Response): Promise<boolean> {
  // A rate limit is still our server answering; a proxy's 502 is not.
  const answered = ok || status === 429;
  // Where Google is blocked, Android calls a working link unreachable. netinfo passes that on
  // whatever its settings, and says nothing when its own check keeps succeeding.
  if (answered) for (const report of watchers) report(true);
  return answered;
}

/** Online means that our own server answers, or is not yet known not to. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  if (!configured) {
    NetInfo.configure({
      reachabilityUrl: `${serverAddress()}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: isHealthy,
      useNativeReachability: false,
    });
    configured = true;
  }

  let last: boolean | undefined;
  const report = (online: boolean) => {
    if (online === last) return;
    last = online;
    onChange(online);
  };

  watchers.add(report);
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false)
  );
  const stopBrowser = watchBrowserLink(() => void NetInfo.refresh());

  return () => {
    watchers.delete(report);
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
