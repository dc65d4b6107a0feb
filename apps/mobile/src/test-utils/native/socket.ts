// The real socket.io-client, over the phone's link.
import { isKilled, listen, state } from '../state';

const real = jest.requireActual('socket.io-client');

function io(address, options = {}) {
  const socket = real.io(address, { ...options, autoConnect: false, forceNew: true });
  const manager = socket.io;
  const dropIfOffline = () => {
    if (state().connected && !isKilled()) return;
    // With tryAllTransports, each failure starts the next transport.
    for (let failed; manager.engine?.transport !== failed;) {
      failed = manager.engine.transport;
      failed.emit('error', new Error('Network request failed'));
    }
  };
  // Every attempt, first or repeated, goes through open.
  const open = manager.open.bind(manager);
  manager.open = (onDone) => {
    open(onDone);
    dropIfOffline();
    return manager;
  };
  listen('link', dropIfOffline);
  listen('exit', () => socket.off().disconnect());
  return options.autoConnect === false ? socket : socket.connect();
}

module.exports = { ...real, io };
