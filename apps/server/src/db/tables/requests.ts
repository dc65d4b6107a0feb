import type {
  AuditEntry,
  FileMime,
  Message,
  NotificationKind,
  Service,
  Status,
} from '@complaints/contracts';

type Flag = 0 | 1;

export type RequestTables = {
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
    citizenWroteLast: Flag;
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
    eventId: string | null;
    byStaff: Flag;
    /** Its place among the files of its submission, message or event; null while it is unbound. */
    position: number | null;
    sealedName: string;
    mime: FileMime;
    sizeBytes: number;
    storageKey: string;
    uploadedAt: string;
  };
  /** A file of which some parts have arrived. Once whole, it is an attachment with the same id. */
  uploads: {
    id: string;
    userId: string;
    byStaff: Flag;
    requestId: string;
    sizeBytes: number;
    storedBytes: number;
    ranges: string;
    uploadedAt: string;
  };
  uploadParts: { uploadId: string; start: number; sizeBytes: number; storageKey: string };
  /**
   * An account's history. `at` names one update of a request, and with it the message and the
   * notification of that instant.
   */
  changes: {
    userId: string;
    number: number;
    tag: string;
    requestId: string;
    at: string;
    isReadMark: Flag;
  };
  reviewers: {
    id: string;
    tokenHash: string;
    sealedName: string;
    departmentId: string | null;
    createdAt: string;
    revokedAt: string | null;
  };
  /** The client ids of assignments and status changes that have been made. */
  reviewerCalls: { requestId: string; action: AuditEntry['action']; id: string };
  audit: AuditEntry;
};
