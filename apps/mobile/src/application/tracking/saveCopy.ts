import { fileMimes, type RequestSummary } from '@complaints/contracts';

import { shareFile } from '../../device/storage/plainFiles';
import { download } from '../../sync/download';
import { openAccount } from '../session/openAccount';

/** Fetches the request as a PDF, and lets the citizen choose where it goes. */
export async function saveCopy(
  { id, refNo }: Pick<RequestSummary, 'id' | 'refNo'>,
  signal: AbortSignal
): Promise<void> {
  const account = openAccount();
  const caller = { ...account.caller, ended: AbortSignal.any([account.signal, signal]) };
  const { bytes } = await download(caller, { path: `/requests/${id}/copy`, mime: fileMimes.pdf });
  await shareFile(bytes, `${refNo}.pdf`, fileMimes.pdf);
}
