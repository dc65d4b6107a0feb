import { Attachment, HeldRanges, PartFields, UploadFields } from '@complaints/contracts';
import { Type } from '@sinclair/typebox';
import type { FastifyReply } from 'fastify';

import type { UploadOutcome } from '../application/uploads/receive';
import { FileBytes } from './download';
import { createdOrRepeated, type Endpoint } from './endpoint';

/** What the reference says of every upload route. */
export const uploadRoute = {
  body: Type.Object({
    ...Type.Partial(PartFields).properties,
    ...UploadFields.properties,
    file: FileBytes,
  }),
  multipart: true,
  answers: [
    [201, Attachment],
    [200, Attachment],
    [202, HeldRanges],
  ],
  refusals: ['fileTooLarge', 'fileType', 'emptyFile', 'fileDamaged', 'chatClosed', 'storageLimit'],
} satisfies Partial<Endpoint>;

export function answerUpload(reply: FastifyReply, outcome: UploadOutcome) {
  if (!('ranges' in outcome)) return createdOrRepeated(reply, outcome);
  reply.code(202);
  return outcome;
}
