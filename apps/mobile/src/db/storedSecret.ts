import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { createSaveQueue } from '../domain/saveQueue';

/** One value in secure storage. Writing null removes it. */
export function storedSecret<Value>(name: string, options?: Parameters<typeof readSecret>[1]) {
  const saves = createSaveQueue();
  return {
    async read(): Promise<Value | null> {
      await saves.settled();
      return JSON.parse((await readSecret(name, options)) ?? 'null');
    },
    write: (value: Value | null) =>
      saves.add(name, () =>
        value ? writeSecret(name, JSON.stringify(value), options) : deleteSecret(name, options)
      ),
  };
}
