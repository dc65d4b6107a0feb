import { listen, never, state } from '../state';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const { convertFormDataAsync } = jest.requireActual('expo/src/winter/fetch/convertFormData');

// As on a phone: React Native's FormData, which Expo's fetch turns into bytes.
globalThis.FormData = installFormDataPatch(
  jest.requireActual('react-native/Libraries/Network/FormData').default
);

/** Delivers a call of the app's, whatever the phone's link is doing. */
export async function deliver(url, options: RequestInit = {}) {
  if (!options.body?.getParts) return outsideJest.globals.fetch(url, options);
  const { body, boundary } = await convertFormDataAsync(options.body);
  const headers = {
    ...options.headers,
    'Content-Type': `multipart/form-data; boundary=${boundary}`,
  };
  return outsideJest.globals.fetch(url, { ...options, headers, body });
}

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
    return await deliver(url, { ...options, signal });
  } finally {
    watching.remove();
    if (launch !== globalThis.fakePhone.launch) await never();
  }
}
