import type { FileMime, Message, NotificationKind, Service, Status } from '@complaints/contracts';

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
};
