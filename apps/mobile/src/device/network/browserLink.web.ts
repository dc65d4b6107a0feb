/** netinfo ignores these two events in a browser that has navigator.connection. */
export function watchBrowserLink(onChange: () => void): () => void {
  const watching = new AbortController();
  window.addEventListener('online', onChange, { signal: watching.signal });
  window.addEventListener('offline', onChange, { signal: watching.signal });
  return () => watching.abort();
}
