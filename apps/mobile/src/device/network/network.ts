import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchBrowserLink } from './browserLink';

/** Tells when the phone gains or loses a network. Only our own calls can say if it reaches the server. */
export function watchNetwork(onChange: (mayBeConnected: boolean) => void): () => void {
  // Left to itself, netinfo polls a Google host. Configuring drops every listener, so it is first.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  let wasConnected = true;
  const stopNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    // A network of an unknown kind also comes as not connected.
    if (isConnected !== wasConnected) onChange(type !== 'none');
    wasConnected = !!isConnected;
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
