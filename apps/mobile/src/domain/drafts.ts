import type {
  FieldReasons,
  FileMime,
  NotificationKind,
  RequestFields,
  Service,
} from '@complaints/contracts';

import type { FailureCode } from './failure';
import type { FileRefusal } from './fileKinds';
import type { FormValues } from './formValues';
import { oldestFirst } from './trackedRequests';

export const filingSteps = ['details', 'attachments', 'review'] as const;
export type FilingStep = (typeof filingSteps)[number];

/** A picked file from the moment of picking until it is prepared, or its refusal is dismissed. */
export type PendingFile = Readonly<{
  id: string;
  name: string;
  source: 'camera' | 'gallery' | 'documents';
  /** Its bytes are still on their way from the picker into encrypted storage. */
  copying: boolean;
  refusal: FileRefusal | 'lost' | null;
}>;

/** A file kept, encrypted, with its draft. Its id names it on the phone and on the server. */
export type DraftFile = Readonly<{
  id: string;
  fileName: string;
  mime: FileMime;
  sizeBytes: number;
  /** Of the bytes as picked, so that the same file is attached once. */
  pickedHash: string | null;
  passwordProtected: boolean;
  uploadState: 'pending' | 'uploading' | 'done';
}>;

type DraftBase = Readonly<{
  /** The id of the request or message that it becomes. */
  id: string;
  /** The request that its files are uploaded under. */
  requestId: string;
  files: readonly DraftFile[];
  pendingFiles: readonly PendingFile[];
  /** Null until the user first changes something. */
  updatedAt: string | null;
  /** When Submit or Send put it in the outbox, where it cannot change. */
  queuedAt: string | null;
  /** Its body has left the phone, so only the server can say what became of it. */
  dispatched: boolean;
  /** Why the last Submit or Send did not go through. */
  refusal: Readonly<{ code: FailureCode; fields?: FieldReasons }> | null;
  /** Android may kill the app behind the camera; this says where the photo belongs. */
  awaitsCamera?: boolean;
}>;

export type FilingDraft = DraftBase &
  Readonly<{
    kind: 'filing';
    service: Service;
    step: FilingStep;
    values: FormValues;
    /** The answers exactly as Submit read them. */
    fields: RequestFields;
  }>;

export type MessageDraft = DraftBase & Readonly<{ kind: 'message'; text: string }>;

export type Draft = FilingDraft | MessageDraft;

export type ReadMark = Readonly<{ requestId: string; kind: NotificationKind; upTo: string }>;

export const blankDraft = {
  files: [],
  pendingFiles: [],
  updatedAt: null,
  queuedAt: null,
  dispatched: false,
  refusal: null,
} as const;

/** There is one filing draft a service, and one draft a message. */
export function keyOf(draft: Draft): string {
  return draft.kind === 'filing' ? draft.service : draft.id;
}

export const isPreparing = (draft: Draft) => draft.pendingFiles.some(({ refusal }) => !refusal);

export const unsentFiles = (draft: Draft) =>
  draft.files.filter(({ uploadState }) => uploadState !== 'done');

export const fileIdsOf = (draft: Draft) =>
  [...draft.files, ...draft.pendingFiles].map(({ id }) => id);

/** Those for which Submit or Send was pressed, in that order. */
export function queued<Kind extends Draft>(drafts: readonly Kind[]): Kind[] {
  return drafts.filter(({ queuedAt }) => queuedAt).sort(oldestFirst(({ queuedAt }) => queuedAt!));
}

export const queuedFirst = (drafts: readonly Draft[]) => [
  ...queued(drafts),
  ...drafts.filter(({ queuedAt }) => !queuedAt),
];

/** A request returns to its form. A message stays in the chat, where its refusal shows. */
export function refused(draft: Draft, refusal: NonNullable<Draft['refusal']>): Draft {
  if (!draft.queuedAt) return draft;
  const queuedAt = draft.kind === 'filing' ? null : draft.queuedAt;
  return { ...draft, queuedAt, dispatched: false, refusal };
}

/** Nothing is sent without a file that its sender believed to be part of it. */
export function withFileRefused(draft: Draft, id: string, refusal: PendingFile['refusal']): Draft {
  const pendingFiles = draft.pendingFiles.map((file) =>
    file.id === id ? { ...file, refusal } : file
  );
  return refused({ ...draft, pendingFiles }, { code: 'fileLeftOut' });
}

export function withUploadState(
  draft: Draft,
  ids: readonly string[],
  uploadState: DraftFile['uploadState']
): Draft {
  const files = draft.files.map((file) =>
    ids.includes(file.id) ? { ...file, uploadState } : file
  );
  return { ...draft, files };
}
