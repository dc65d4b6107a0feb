// What release 0.1.0 stored. It is encrypted, so it is brought up to date as its account opens.
import type { Message, Notification, RequestDetail, RequestSummary } from '@complaints/contracts';

import {
  blankDraft,
  type Draft,
  type DraftFile,
  type FilingDraft,
  type MessageDraft,
} from '../domain/drafts';
import { mergeRows } from '../domain/trackedRequests';
import { connection } from './connection';

type FirstDraft = Pick<Draft, 'requestId' | 'updatedAt' | 'awaitsCamera'> & {
  files: (Pick<DraftFile, 'id' | 'fileName' | 'mime' | 'sizeBytes'> & { uploaded: boolean })[];
} & (
    | Pick<MessageDraft, 'kind' | 'id' | 'text' | 'queuedAt'>
    | (Pick<FilingDraft, 'kind' | 'service' | 'step' | 'values'> & {
        frozenBody: Pick<FilingDraft, 'fields'> | null;
      })
  );

export function upgradeDraft(old: FirstDraft): Draft {
  const files = old.files.map(({ uploaded, ...file }): DraftFile => ({
    ...file,
    pickedHash: null,
    passwordProtected: false,
    uploadState: uploaded ? 'done' : 'uploading',
  }));
  if (old.kind === 'message') return { ...blankDraft, ...old, files, dispatched: !!old.queuedAt };
  const { frozenBody, ...draft } = old;
  const sent = frozenBody && {
    fields: frozenBody.fields,
    queuedAt: old.updatedAt,
    dispatched: true,
  };
  return { ...blankDraft, ...draft, id: old.requestId, files, fields: {}, ...sent };
}

type FirstCopies = {
  requests?: { items: RequestSummary[]; syncedAt: string | null };
  notifications?: { items: Notification[] };
  [name: `request/${string}`]: RequestDetail | undefined;
  [name: `chat/${string}`]: { items: Message[] } | undefined;
};

/** A request that had never been opened has no events, until the first pull brings them. */
export function upgradeCopies(stored: object) {
  const copies = stored as FirstCopies;
  if (!copies.requests) return null;
  const { items, syncedAt } = copies.requests;
  const requests = mergeRows([], {
    requests: items.map((summary) => {
      const detail = copies[`request/${summary.id}`];
      const current = detail?.status === summary.status ? detail : undefined;
      const events = (current?.events ?? []).map((event) => ({ ...event, attachments: [] }));
      return { fields: {}, attachments: [], ...detail, ...summary, events };
    }),
    messages: items.flatMap(({ id }) => copies[`chat/${id}`]?.items ?? []),
    notifications: copies.notifications?.items,
  });
  return { requests, syncedAt };
}

export async function dropUpgradedCopies(): Promise<void> {
  const database = await connection();
  await database.execAsync(
    `DELETE FROM account_copies WHERE name IN ('requests', 'notifications') OR name LIKE '%/%'`
  );
}
