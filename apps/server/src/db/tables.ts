import type {
  CodePurpose,
  FileMime,
  Message,
  NotificationKind,
  Service,
  Status,
} from '@complaints/contracts';

// Portable column types only: 0 or 1 for booleans, ISO text for instants, text for JSON.
// A column named `sealed…` is encrypted; one named `…Hash` cannot be reversed.

type Flag = 0 | 1;

export type Tables = {
  facts: { name: string; value: string };
  users: {
    id: string;
    phoneHash: string | null;
    passwordHash: string;
    sealedProfile: string;
    deletionRequestedAt: string | null;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
  challenges: {
    id: string;
    userId: string | null;
    purpose: CodePurpose;
    sealedDetails: string;
    codeHash: string;
    wrongTries: number;
    firstSentAt: string;
    sentAt: string;
  };
  resetTokens: { tokenHash: string; userId: string; expiresAt: string };
  quotaUses: { id: string; keyHash: string; expiresAt: string };
  referenceCounters: { year: number; lastNumber: number };
  requests: {
    id: string;
    refNo: string;
    userId: string;
    type: Service;
    status: Status;
    departmentId: string | null;
    createdAt: string;
    updatedAt: string;
    unreadCount: number;
    closesAt: string | null;
    held: Flag;
    sealedFields: string;
  };
  statusEvents: {
    id: string;
    requestId: string;
    fromStatus: Status | null;
    toStatus: Status;
    departmentId: string | null;
    sealedNote: string | null;
    at: string;
  };
  messages: {
    id: string;
    requestId: string;
    senderRole: Message['senderRole'];
    sealedBody: string;
    sentAt: string;
    readAt: string | null;
  };
  notifications: {
    id: string;
    userId: string;
    requestId: string;
    kind: NotificationKind;
    read: Flag;
    at: string;
  };
  attachments: {
    id: string;
    userId: string;
    requestId: string;
    messageId: string | null;
    /** Its place among the files of its submission or message; null while it is unbound. */
    position: number | null;
    sealedName: string;
    mime: FileMime;
    sizeBytes: number;
    storageKey: string;
    uploadedAt: string;
  };
  /** Changes on every call and is worthless after a minute, so it is never synced to disk. */
  'unlogged.callCounts': { caller: string; calls: number; resetsAt: string };
};
