// A browser has no such button, and react-native-web logs an error when asked for it.
export function watchBackButton(_onBack: () => boolean): () => void {
  return () => {};
}
