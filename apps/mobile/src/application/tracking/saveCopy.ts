import { fileMimes, type RequestSummary } from '@complaints/contracts';

import { shareFile } from '../../device/storage/plainFiles';
import { joinBytes } from '../../domain/bytes';
import { download } from '../../sync/download';
import { openAccount } from '../session/openAccount';

/** Fetches the request as a PDF, and lets the citizen choose where it goes. */
export async function saveCopy(
  { id, refNo }: Pick<RequestSummary, 'id' | 'refNo'>,
  signal: AbortSignal
): Promise<void> {
  const account = openAccount();
  const parts: Uint8Array[] = [];
  await download(
    { ...account.caller, ended: AbortSignal.any([account.signal, signal]) },
    { path: `/requests/${id}/copy`, mime: fileMimes.pdf, onBytes: (bytes) => parts.push(bytes) }
  );
  await shareFile(joinBytes(parts), `${refNo}.pdf`, fileMimes.pdf);
}
