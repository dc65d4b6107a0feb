import { joinBytes } from '../../domain/bytes';
import { Failure, ignoreFailure } from '../../domain/failure';
import { leadingEvent } from '../../domain/timeline';
import { download } from '../../sync/download';
import type { SentFile } from '../session/accountStores';
import type { Account } from '../session/openAccount';
import type { Attempt, Job } from '../worker';

/** What has arrived is stored in pieces of this size, so that a restart loses at most one. */
const PIECE_BYTES = 256 * 1024;

const FETCHED_AHEAD_BYTES = 2 * 1024 * 1024;
/** Few enough that their files never push each other out of the kept ones. */
const REQUESTS_FETCHED_AHEAD = 20;

async function fetchFile({ caller, storage, stores }: Account, file: SentFile, attempt: Attempt) {
  const { id, mime, sizeBytes } = file;
  const { files } = storage;
  const pieces: Uint8Array[] = [];
  let stored = 0;
  for (let piece; (piece = await files.read(`${id}.${stored}`)); stored += piece.length) {
    pieces.push(piece);
  }

  const arriving: Uint8Array[] = [];
  let received = stored;
  function storePiece() {
    if (received === stored) return;
    const piece = joinBytes(arriving.splice(0));
    const writing = files.write(`${id}.${stored}`, piece).catch(ignoreFailure);
    pieces.push(piece);
    stored = received;
    return writing;
  }
  function onBytes(bytes: Uint8Array) {
    arriving.push(bytes);
    attempt.onProgress((received += bytes.length));
    if (received - stored >= PIECE_BYTES) void storePiece();
  }

  if (stored < sizeBytes) {
    const wanted = { path: `/attachments/${id}`, mime, sizeBytes, offset: stored, onBytes };
    await download({ ...caller, ended: attempt.signal }, wanted).catch(async (error) => {
      await storePiece();
      throw error;
    });
  }
  files.remove(`${id}.`);
  await files.write(id, joinBytes([...pieces, ...arriving])).catch(() => {
    throw new Failure('noRoom');
  });
  for (const each of stores.downloads.getState().wanted) if (each.file.id === id) each.onKept();
}

/** The files of each answer or open question, as far as they are small, to be read offline. */
function filesToFetchAhead({ stores }: Account): SentFile[] {
  return stores.tracking
    .getState()
    .requests.slice(0, REQUESTS_FETCHED_AHEAD)
    .flatMap((request) => {
      let room = FETCHED_AHEAD_BYTES;
      const fits = ({ sizeBytes }: SentFile) => sizeBytes <= room && (room -= sizeBytes) >= 0;
      return leadingEvent(request)?.attachments.filter(fits) ?? [];
    });
}

export function downloadJobs(account: Account): Job[] {
  const wanted = account.stores.downloads.getState().wanted.map(({ file }) => file);
  const ahead = filesToFetchAhead(account).filter(({ id }) => !account.storage.files.has(id));
  return [...wanted, ...ahead].map((file) => ({
    id: file.id,
    lane: 'download',
    run: (attempt) => fetchFile(account, file, attempt),
  }));
}
