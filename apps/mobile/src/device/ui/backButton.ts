import { BackHandler } from 'react-native';

/** Android's Back. The handler returns true when it has dealt with the press. */
export function watchBackButton(onBack: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', onBack);
  return () => subscription.remove();
}
