// The real socket.io-client, over the phone's link.
import { isKilled, listen, state } from '../state';

const real = jest.requireActual('socket.io-client');

function io(address, options = {}) {
  const socket = real.io(address, { ...options, autoConnect: false, forceNew: true });
  const dropIfOffline = () => {
    if (!state().connected || isKilled()) socket.io.engine?.close();
  };
  socket.io.on('open', dropIfOffline);
  listen('link', dropIfOffline);
  listen('exit', () => socket.off().disconnect());
  return options.autoConnect === false ? socket : socket.connect();
}

module.exports = { ...real, io };
