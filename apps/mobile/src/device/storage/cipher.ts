import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM. Opening rejects when the key is wrong or a byte has changed. */
export type Cipher = {
  sealBytes(bytes: Uint8Array): Promise<Uint8Array>;
  openBytes(sealed: Uint8Array): Promise<Uint8Array>;
  sealText(text: string): Promise<string>;
  openText(sealed: string): Promise<string>;
};

export async function makeKey(): Promise<string> {
  const key = await AESEncryptionKey.generate();
  return key.encoded('base64');
}

export async function loadCipher(encodedKey: string): Promise<Cipher> {
  const key = await AESEncryptionKey.import(encodedKey, 'base64');
  const encoder = new TextEncoder();
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

  const openBytes = async (sealed: Uint8Array) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealed), key);

  return {
    openBytes,
    sealBytes: async (bytes) => (await aesEncryptAsync(bytes, key)).combined(),
    // The library reads a string as base64, so text goes in as bytes.
    sealText: async (text) => (await aesEncryptAsync(encoder.encode(text), key)).combined('base64'),
    // On Android fromCombined takes only bytes, whatever its types say.
    openText: async (sealed) => decoder.decode(await openBytes(fromBase64(sealed))),
  };
}

export function newId(): string {
  return randomUUID();
}

function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  // A plain loop: Uint8Array.from would run an iterator and a callback for each byte.
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
