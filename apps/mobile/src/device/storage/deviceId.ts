import { newId } from './cipher';
import { readSecret, writeSecret } from './secrets';

const NAME = 'deviceId';

let reading: Promise<string | null> | undefined;

async function readOrCreate(): Promise<string> {
  const stored = await readSecret(NAME);
  if (stored) return stored;
  const created = newId();
  await writeSecret(NAME, created);
  return created;
}

/** Random for each install. Null while secure storage fails, which must not stop a sign-in. */
export function deviceId(): Promise<string | null> {
  reading ??= readOrCreate().catch(() => {
    reading = undefined;
    return null;
  });
  return reading;
}
