import { listen, never, state } from '../state';

/** Node's fetch over the phone's link. An app that was killed meanwhile never hears back. */
export async function phoneFetch(url, options: RequestInit = {}) {
  if (!state().connected) throw new TypeError('Network request failed');
  const { launch } = globalThis.fakePhone;
  const link = new AbortController();
  const watching = listen('link', ({ isConnected }) => {
    if (!isConnected) link.abort(new TypeError('Network request failed'));
  });
  try {
    const signal = AbortSignal.any([link.signal, options.signal].filter(Boolean));
    return await outsideJest.globals.fetch(url, { ...options, signal });
  } finally {
    watching.remove();
    if (launch !== globalThis.fakePhone.launch) await never();
  }
}
