import type { Clean, FileMime, Service, SubmitBody } from '@complaints/contracts';

import type { FormValues } from './formValues';

export const filingSteps = ['details', 'attachments', 'review'] as const;
export type FilingStep = (typeof filingSteps)[number];

/** A file kept, encrypted, with its draft. Its id names it on the phone and on the server. */
export type DraftFile = Readonly<{
  id: string;
  fileName: string;
  mime: FileMime;
  sizeBytes: number;
  uploaded: boolean;
}>;

type DraftBase = Readonly<{
  /** The request that its files are uploaded under. A filing draft becomes that request. */
  requestId: string;
  files: readonly DraftFile[];
  /** Null until the user first changes something. */
  updatedAt: string | null;
  /** Android may kill the app behind the camera; this says where the photo belongs. */
  awaitsCamera?: boolean;
}>;

export type FilingDraft = DraftBase &
  Readonly<{
    kind: 'filing';
    service: Service;
    step: FilingStep;
    values: FormValues;
    /** The exact body that was sent. Until the server answers it, the draft cannot change. */
    frozenBody: Clean<typeof SubmitBody> | null;
  }>;

export type MessageDraft = DraftBase &
  Readonly<{
    kind: 'message';
    id: string;
    text: string;
    /** Null while it is in the composer; set once the user has pressed Send. */
    queuedAt: string | null;
  }>;

export type Draft = FilingDraft | MessageDraft;

/** There is one filing draft a service, and one draft a message. */
export function keyOf(draft: Draft): string {
  return draft.kind === 'filing' ? draft.service : draft.id;
}

/** The server may already hold it, so an edit could be silently lost. */
export function isFrozen(draft: Draft): boolean {
  return (draft.kind === 'filing' ? draft.frozenBody : draft.queuedAt) !== null;
}
