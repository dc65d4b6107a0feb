import type { SavedFile } from '../../files/fileStore';
import type { Context } from '../context';
import { errorBodyOf } from '../refusal';

/** With the database cut off, the commit may have gone through: the sweep will tell. */
const mayHaveCommitted = (error: unknown) => errorBodyOf(error, () => {}).code === 'unavailable';

/** Bytes reach the disk before their row does, and are removed unless `record` then names them. */
export async function removeUnlessKept<Outcome extends { kept: boolean }>(
  { files }: Context,
  file: SavedFile | undefined,
  record: () => Promise<Outcome>
): Promise<Outcome> {
  const remove = () => files.remove(file ? [file.storageKey] : []);
  const outcome = await record().catch(async (error) => {
    if (!mayHaveCommitted(error)) await remove();
    throw error;
  });
  if (!outcome.kept) await remove();
  return outcome;
}
