import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  digest,
  randomUUID,
} from 'expo-crypto';

const NONCE_AND_TAG_BYTES = 12 + 16;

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

  const openBytes = async (sealed: Uint8Array) => {
    const opened = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key);
    // On Android 7 to 9 the library adds 16 zero bytes.
    return opened.subarray(0, sealed.length - NONCE_AND_TAG_BYTES);
  };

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

export async function sha256Hex(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  // A plain loop: Uint8Array.from would run an iterator and a callback for each byte.
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
