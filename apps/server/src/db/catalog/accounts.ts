import type { AccountTables } from '../tables/accounts';
import type { Catalog } from './rules';

export const accountCatalog: Catalog<AccountTables> = {
  users: {
    primaryKey: ['id'],
    erasedWith: ['id', 'users'],
    sealed: { sealedProfile: ({ id }) => `user ${id}` },
    hashes: {
      passwordHash: 'unkeyed',
      phoneHash({ id, phoneHash, sealedProfile }, vault) {
        const { phone } = vault.open<{ phone: string }>(`user ${id}`, sealedProfile);
        return phoneHash && vault.fingerprint('phone', phone);
      },
    },
  },
  sessions: {
    primaryKey: ['tokenHash'],
    erasedWith: ['userId', 'users'],
    droppedByRestore: true,
    hashes: { tokenHash: 'unkeyed' },
  },
  challenges: {
    primaryKey: ['id'],
    erasedWith: ['userId', 'users'],
    droppedByRestore: true,
    sealed: { sealedDetails: ({ id }) => `challenge ${id}` },
    hashes: { codeHash: 'dropRow' },
  },
  resetTokens: {
    primaryKey: ['tokenHash'],
    erasedWith: ['userId', 'users'],
    droppedByRestore: true,
    hashes: { tokenHash: 'unkeyed' },
  },
  newsTokens: {
    primaryKey: ['tokenHash'],
    erasedWith: ['userId', 'users'],
    droppedByRestore: true,
    hashes: { tokenHash: 'unkeyed', sessionHash: 'unkeyed' },
  },
  endedTokens: {
    primaryKey: ['tokenHash'],
    erasedWith: ['userId', 'users'],
    hashes: { tokenHash: 'unkeyed' },
  },
  devices: {
    primaryKey: ['deviceHash'],
    erasedWith: ['userId', 'users'],
    hashes: { deviceHash: 'unkeyed' },
  },
  phoneMoves: {
    primaryKey: ['id'],
    erasedWith: ['userId', 'users'],
    sealed: { sealedReason: ({ id }) => `phone move ${id}` },
  },
  quotaUses: {
    primaryKey: ['id'],
    erasedWith: null,
    hashes: { keyHash: 'dropRow', groupHash: 'dropRow' },
  },
  pendingAlerts: {
    primaryKey: ['userId', 'requestId', 'at'],
    erasedWith: ['userId', 'users'],
    droppedByRestore: true,
  },
  pendingNotices: {
    primaryKey: ['id'],
    erasedWith: ['userId', 'users'],
    droppedByRestore: true,
    sealed: { sealedText: ({ id }) => `notice ${id}` },
  },
  smsOutcomes: { primaryKey: ['id'], erasedWith: null },
  decoySends: { primaryKey: ['id'], erasedWith: null, droppedByRekey: true },
};
