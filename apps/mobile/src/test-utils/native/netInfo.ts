import { listen, state } from '../state';

export default {
  configure: (settings) => void (state().netInfoSettings = settings),
  addEventListener(handler) {
    if (!state().netInfoSettings) throw new Error('Unconfigured, netinfo polls a Google host.');
    const tell = (link) => handler({ type: link.isConnected ? 'cellular' : 'none', ...link });
    tell({ isConnected: state().connected });
    return listen('link', tell).remove;
  },
};
