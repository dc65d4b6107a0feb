import { openBrowserAsync } from 'expo-web-browser';

/** Ignores any other scheme: a link in the server's text must not dial, pay or start an app. */
export async function openLink(url: string): Promise<void> {
  if (/^https:\/\//i.test(url)) await openBrowserAsync(url);
}
