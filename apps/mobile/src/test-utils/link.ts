// Ways to spoil the phone's link. `withRunningApp` mends it after each test.

export const cutLink = () => Promise.reject(new TypeError('Network request failed'));

export const silence = () => new Promise(() => {});

/**
 * Hands each call whose "METHOD /path" matches to `handle`, with a function that sends it on.
 * Gives the calls so far, and `stop`.
 */
export function intercept(pattern, handle = (send) => send()) {
  const next = globalThis.fetch;
  const watched = { calls: [], stop: () => void (pattern = /^$/) };
  globalThis.fetch = (url, options = {}) => {
    const send = () => next(url, options);
    if (!pattern.test(`${options.method ?? 'GET'} ${new URL(url).pathname}`)) return send();
    watched.calls.push(options);
    return handle(send, { url, options, number: watched.calls.length });
  };
  return watched;
}

export const UPLOAD = /^POST .*\/attachments$/;
export const DOWNLOAD = /^GET \/attachments\/[^/]+$/;
export const SUBMIT = /^POST \/requests$/;
export const PULL = /^GET \/changes$/;

export function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}
