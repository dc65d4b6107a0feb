import { File, UploadType } from 'expo-file-system';

import { Failure } from '../../domain/failure';
import { exposeFile } from '../storage/plainFiles';
import type { Upload, UploadReply } from '../types';

/** Expo's fetch reports no progress and takes no file parts, so this goes through a plain file. */
export async function uploadBytes(upload: Upload): Promise<UploadReply> {
  const { url, headers, signal, onProgress, fields, bytes, mime } = upload;
  const plain = await exposeFile(bytes, 'upload', mime).catch(() => {
    throw new Failure('phoneStorage');
  });
  try {
    const task = new File(plain.uri).createUploadTask(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mime,
      parameters: fields,
      headers,
      signal,
      // A background session would wait for a network, and carry on after logout.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
    const { status, body } = await task.uploadAsync();
    return { status, body };
  } finally {
    plain.release();
  }
}
