import { Linking } from 'react-native';

/** Opens the dialler, where the citizen still has to start the call. */
export function dial(phone: string): Promise<unknown> {
  return Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`);
}

export function composeEmail(address: string): Promise<unknown> {
  return Linking.openURL(`mailto:${address}`);
}
