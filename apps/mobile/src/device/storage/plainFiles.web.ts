import { exposeBlob, sweepBlobs, toBlob } from './blobs.web';
import type { PlainFile } from '../types';

export async function exposeFile(
  bytes: Uint8Array,
  _fileName: string,
  mime: string
): Promise<PlainFile> {
  return exposeBlob(toBlob(bytes, mime));
}

async function download(bytes: Uint8Array, fileName: string, mime: string): Promise<void> {
  const link = document.createElement('a');
  link.href = (await exposeFile(bytes, fileName, mime)).uri;
  link.download = fileName;
  link.click();
}

export { download as openInViewer, download as shareFile };

export async function sweepPlainFiles(): Promise<void> {
  sweepBlobs();
}
