/** React Native's Blob cannot hold bytes, but Expo's fetch sends any part that has `bytes()`. */
export function filePart(bytes: Uint8Array): Blob {
  return { name: 'part', bytes: async () => bytes } as unknown as Blob;
}
