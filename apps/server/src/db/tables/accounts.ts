import type { CodePurpose } from '@complaints/contracts';

export type AccountTables = {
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
  /** Changes on every call and is worthless after a minute, so it is never synced to disk. */
  'unlogged.callCounts': { caller: string; calls: number; resetsAt: string };
};
