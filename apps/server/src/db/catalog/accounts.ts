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
  quotaUses: { primaryKey: ['id'], erasedWith: null, hashes: { keyHash: 'dropRow' } },
};
