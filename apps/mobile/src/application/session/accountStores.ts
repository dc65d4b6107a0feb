import type { Attachment, User } from '@complaints/contracts';
import { createStore } from 'zustand';

import type { Draft, ReadMark } from '../../domain/drafts';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { createJobStates } from '../worker';

export type FileInfo = Pick<Attachment, 'id' | 'fileName' | 'mime' | 'sizeBytes'>;

/** All that the screens show of one account, empty. */
export function createAccountStores() {
  return {
    profile: createStore(() => ({ user: null as User | null })),

    tracking: createStore(() => ({
      /** Newest update first. */
      requests: [] as readonly TrackedRequest[],
      cursor: null as string | null,
      syncedAt: null as string | null,
      /** The server may have changes that the phone lacks. */
      stale: true,
      pulling: false,
    })),

    outbox: createStore(() => ({
      drafts: {} as Record<string, Draft>,
      readMarks: [] as readonly ReadMark[],
      /** The ids of drafts whose latest change is not on disk. */
      unsaved: [] as readonly string[],
      /** The picker that is open, or why the last one did not open. */
      picker: null as { draftId: string; state: 'open' | 'denied' | 'failed' } | null,
      /** The ids of requests that were filed, until the citizen has seen that. */
      justFiled: [] as readonly string[],
    })),

    downloads: createStore(() => ({
      wanted: [] as readonly { file: FileInfo; onKept(): void }[],
    })),

    jobs: createJobStates(),
  };
}

export type AccountStores = ReturnType<typeof createAccountStores>;
