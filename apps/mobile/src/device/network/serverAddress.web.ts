/** Only the stand-in serves the web build, so the page's server is the API. */
export function serverAddress(): string {
  return window.location.origin;
}
