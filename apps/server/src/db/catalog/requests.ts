import type { RequestTables } from '../tables/requests';
import type { Catalog } from './rules';

export const requestCatalog: Catalog<RequestTables> = {
  referenceCounters: { primaryKey: ['year'], erasedWith: null },
  requests: {
    primaryKey: ['id'],
    erasedWith: ['userId', 'users'],
    sealed: { sealedFields: ({ id }) => `request ${id}` },
  },
  statusEvents: {
    primaryKey: ['requestId', 'at'],
    erasedWith: ['requestId', 'requests'],
    sealed: { sealedNote: ({ id }) => `event ${id}` },
  },
  messages: {
    primaryKey: ['id'],
    erasedWith: ['requestId', 'requests'],
    sealed: { sealedBody: ({ id }) => `message ${id}` },
  },
  notifications: { primaryKey: ['userId', 'at', 'id'], erasedWith: ['userId', 'users'] },
  attachments: {
    primaryKey: ['id'],
    erasedWith: ['userId', 'users'],
    sealed: { sealedName: ({ id }) => `attachment ${id}` },
    fileBytes: ({ sizeBytes }) => sizeBytes,
  },
  uploads: { primaryKey: ['id'], erasedWith: ['userId', 'users'] },
  uploadParts: {
    primaryKey: ['storageKey'],
    erasedWith: ['uploadId', 'uploads'],
    fileBytes: ({ sizeBytes }) => sizeBytes,
  },
  changes: { primaryKey: ['userId', 'number'], erasedWith: ['userId', 'users'] },
  reviewers: {
    primaryKey: ['id'],
    erasedWith: null,
    sealed: { sealedName: ({ id }) => `reviewer ${id}` },
    hashes: { tokenHash: 'unkeyed' },
  },
  reviewerCalls: {
    primaryKey: ['requestId', 'action', 'id'],
    erasedWith: ['requestId', 'requests'],
  },
  audit: { primaryKey: ['at', 'id'], erasedWith: null },
};
