/** On a phone, netinfo hears every change of link by itself. */
export function watchBrowserLink(_onChange: () => void): () => void {
  return () => {};
}
