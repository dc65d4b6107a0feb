import { fileMimes } from '@complaints/contracts';

/** HEIC is offered too, because it leaves the phone as JPEG. */
export const pickableTypes = [...Object.values(fileMimes), 'image/heic', 'image/heif'];
