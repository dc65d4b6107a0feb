import { toBlob } from '../storage/blobs.web';

export const filePart = (bytes: Uint8Array): Blob => toBlob(bytes, '');
