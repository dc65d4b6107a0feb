import { listen, state } from '../state';

export default {
  configure: (settings) => void (state().netInfoSettings = settings),
  addEventListener(handler) {
    if (!state().netInfoSettings) throw new Error('Unconfigured, netinfo polls a Google host.');
    // Reachability is null, meaning unknown, until the first check ends.
    handler({ isConnected: state().connected, isInternetReachable: state().connected && null });
    return listen('link', handler).remove;
  },
};
