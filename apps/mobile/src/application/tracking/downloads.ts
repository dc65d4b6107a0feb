import type { ByteRange } from '@complaints/contracts';

import { joinBytes } from '../../domain/bytes';
import { Failure } from '../../domain/failure';
import { leadingEvent } from '../../domain/timeline';
import { download } from '../../sync/download';
import { countBytes, missingRanges, moveInParts } from '../../sync/parts';
import type { FileInfo } from '../session/accountStores';
import type { Account } from '../session/openAccount';
import type { Attempt, Job } from '../worker';

/** The most that is downloaded for one thing without a tap. */
export const FETCHED_AHEAD_BYTES = 2 * 1024 * 1024;
/** Few enough that their files never push each other out of the kept ones. */
const REQUESTS_FETCHED_AHEAD = 20;

const noRoom = () => Promise.reject(new Failure('noRoom'));

/** Each part is kept as it arrives, named by where it starts, so that a restart loses none. */
async function fetchFile({ caller, storage, stores }: Account, file: FileInfo, attempt: Attempt) {
  const { id, mime, sizeBytes } = file;
  const { files } = storage;
  const prefix = `${id}.`;
  const held = () =>
    files
      .list(prefix)
      .map((part): ByteRange => {
        const start = Number(part.name.slice(prefix.length));
        return [start, start + part.sizeBytes];
      })
      .sort(([a], [b]) => a - b);

  const resumed = held().length > 0;
  const inOnePart = await moveInParts(
    missingRanges(held(), sizeBytes),
    { resumed },
    async (range) => {
      const wanted = { path: `/attachments/${id}`, mime, part: { range, sizeBytes } };
      const { start, bytes } = await download({ ...caller, ended: attempt.signal }, wanted);
      const whole = bytes.length === sizeBytes;
      await files.write(whole ? id : prefix + start, bytes).catch(noRoom);
      attempt.onProgress(countBytes(held()));
      return whole;
    }
  );

  if (!inOnePart) {
    const parts = await Promise.all(held().map(([start]) => files.read(prefix + start)));
    const bytes = joinBytes(parts.filter((part) => part !== null));
    // A damaged part is dropped as it is read, and the next try fetches it again.
    if (bytes.length !== sizeBytes) throw new Failure('unexpected');
    await files.write(id, bytes).catch(noRoom);
  }
  files.remove(prefix);
  for (const each of stores.downloads.getState().wanted) if (each.file.id === id) each.onKept();
}

/** The files of each answer or open question, as far as they are small, to be read offline. */
function filesToFetchAhead({ stores }: Account): FileInfo[] {
  return stores.tracking
    .getState()
    .requests.slice(0, REQUESTS_FETCHED_AHEAD)
    .flatMap((request) => {
      let room = FETCHED_AHEAD_BYTES;
      const fits = ({ sizeBytes }: FileInfo) => sizeBytes <= room && (room -= sizeBytes) >= 0;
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
