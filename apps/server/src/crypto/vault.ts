import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export type Vault = ReturnType<typeof createVault>;

/**
 * AES-256-GCM and keyed hashes under DATA_KEY. Everything sealed names its `place`, such as its
 * row's id, so that it opens nowhere else.
 */
export function createVault(dataKey: Buffer) {
  const keyFor = (use: string) =>
    createSecretKey(Buffer.from(hkdfSync('sha256', dataKey, '', use, KEY_BYTES)));
  const sealingKey = keyFor('sealing');
  const hashingKey = keyFor('hashing');
  const options = { authTagLength: TAG_BYTES };

  function encrypter(place: string) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce, options);
    return { nonce, cipher: cipher.setAAD(Buffer.from(place)) };
  }

  function decrypter(place: string, nonce: Buffer, tag: Buffer) {
    const decipher = createDecipheriv('aes-256-gcm', sealingKey, nonce, options);
    return decipher.setAAD(Buffer.from(place)).setAuthTag(tag);
  }

  return {
    encrypter,
    decrypter,

    seal(place: string, value: unknown): string {
      const { nonce, cipher } = encrypter(place);
      const parts = [nonce, cipher.update(JSON.stringify(value)), cipher.final()];
      return Buffer.concat([...parts, cipher.getAuthTag()]).toString('base64');
    },

    open<Value>(place: string, sealed: string): Value {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = decrypter(place, bytes.subarray(0, NONCE_BYTES), bytes.subarray(-TAG_BYTES));
      const json = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
      decipher.final();
      return JSON.parse(json.toString());
    },

    /** For looking up what is too guessable for a plain hash: phones, addresses and codes. */
    fingerprint(...parts: string[]): string {
      return createHmac('sha256', hashingKey).update(parts.join('\n')).digest('base64url');
    },
  };
}
