import { toBlob } from '../storage/blobs.web';
import type { Upload, UploadReply } from '../types';

/** XMLHttpRequest, because fetch reports no upload progress. */
export function uploadBytes(upload: Upload): Promise<UploadReply> {
  const { url, headers, signal, onProgress, fields, bytes, mime } = upload;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', toBlob(bytes, mime), 'upload');

  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    signal.addEventListener('abort', abort);

    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The upload failed.'));
    request.onabort = () => reject(signal.reason);
    request.onloadend = () => signal.removeEventListener('abort', abort);
    request.send(form);
  });
}
