export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address) throw new Error('EXPO_PUBLIC_SERVER_URL is not set.');
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error('A release build talks only to an https:// server.');
  }
  return address.replace(/\/+$/, '');
}
