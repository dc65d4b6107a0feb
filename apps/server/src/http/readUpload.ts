import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';

import { limits } from '@complaints/contracts';
import { Busboy, type BusboyHeaders } from '@fastify/busboy';

import { Refusal } from '../application/refusal';
import type { ReadUpload } from '../application/uploads/receive';

/** A file somewhat too large is read to its end, since phones hear no answer until then. */
export const LARGEST_BODY_READ = 3 * limits.fileBytes;

/** As long as the app itself waits for progress. */
const STALL_MS = 15_000;

function createParser(request: IncomingMessage) {
  try {
    return new Busboy({
      headers: request.headers as BusboyHeaders,
      isPartAFile: (name) => name === 'file',
      // One byte more than is allowed is enough to know that a file is too large.
      limits: { fileSize: limits.fileBytes + 1, files: 1, fieldSize: 4096, parts: 16 },
    });
  } catch {
    throw new Refusal('badRequest');
  }
}

// Busboy is used bare because @fastify/multipart passes a body that was cut short as complete.
export function uploadReader(request: IncomingMessage): ReadUpload {
  return async (save) => {
    if (!/^multipart\//i.test(request.headers['content-type'] ?? ''))
      throw new Refusal('badRequest');
    if (Number(request.headers['content-length']) > LARGEST_BODY_READ) {
      throw new Refusal('fileTooLarge');
    }
    const parser = createParser(request);
    const fields = new Map<string, string>();
    let file: Readable | undefined;
    let saving: Promise<void> | undefined;

    try {
      await new Promise((resolve, reject) => {
        const malformed = () => reject(new Refusal('badRequest'));
        let bytesRead = 0;
        request.on('data', (chunk: Buffer) => {
          bytesRead += chunk.length;
          if (bytesRead > LARGEST_BODY_READ) reject(new Refusal('fileTooLarge'));
        });
        request.on('error', malformed).setTimeout(STALL_MS);
        if (request.destroyed) malformed();
        parser
          .on('field', (name, value) => fields.set(name, value))
          .on('file', (_name, bytes) => {
            // The parser reports a broken body, and `save` a failed disk.
            file = bytes.on('error', () => {});
            saving = save(file);
            saving.catch(reject);
          })
          .on('filesLimit', malformed)
          .on('partsLimit', malformed)
          .on('error', malformed)
          .on('finish', resolve);
        request.pipe(parser);
      });
    } catch (error) {
      request.unpipe(parser).removeAllListeners('data').resume();
      file?.destroy();
      await saving?.catch(() => {});
      throw error;
    }
    await saving;
    return Object.fromEntries(fields);
  };
}
