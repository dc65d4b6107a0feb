import { exposeFile, openInViewer, type PlainFile } from '../../device/storage/plainFiles';
import { Failure } from '../../domain/failure';
import { findDraft } from '../filing/drafts';
import type { FileInfo } from '../session/accountStores';
import { openAccount, type Account } from '../session/openAccount';
import { FETCHED_AHEAD_BYTES } from './downloads';

export type { FileInfo };

/** `signal` gives the file up. A thumbnail waits behind whatever the citizen has tapped. */
type Wish = Readonly<{ signal: AbortSignal; thumbnail?: boolean }>;

function whenKept({ stores: { downloads } }: Account, file: FileInfo, wish: Wish) {
  return new Promise<void>((resolve) => {
    const entry = { file, onKept: finish };
    function finish() {
      downloads.setState(({ wanted }) => ({ wanted: wanted.filter((each) => each !== entry) }));
      resolve();
    }
    wish.signal.addEventListener('abort', finish);
    downloads.setState(({ wanted }) => ({
      wanted: wish.thumbnail ? [...wanted, entry] : [entry, ...wanted],
    }));
  });
}

/** From the phone if it has the file. Otherwise it waits, across any drop, for the download. */
async function bytesOf(file: FileInfo, wish: Wish): Promise<Uint8Array> {
  const account = openAccount();
  const { drafts, files } = account.storage;
  const signal = AbortSignal.any([account.signal, wish.signal]);
  const unsent = findDraft(account, file.id) && (await drafts.readFile(file.id).catch(() => null));
  let bytes = unsent ?? (await files.read(file.id));
  if (!bytes && wish.thumbnail && file.sizeBytes > FETCHED_AHEAD_BYTES)
    throw new Failure('cancelled');
  if (!bytes && !signal.aborted) {
    await whenKept(account, file, { ...wish, signal });
    bytes = await files.read(file.id);
  }
  if (signal.aborted) throw new Failure('cancelled');
  if (!bytes) throw new Failure('phoneStorage');
  return bytes;
}

/** A plain copy to draw. The caller releases it. */
export async function exposeImage(file: FileInfo, wish: Wish): Promise<PlainFile> {
  return exposeFile(await bytesOf(file, wish), file.fileName, file.mime);
}

export async function openInOtherApp(file: FileInfo, signal: AbortSignal): Promise<void> {
  await openInViewer(await bytesOf(file, { signal }), file.fileName, file.mime);
}
