import type { CodePurpose } from '@complaints/contracts';

export type AccountTables = {
  users: {
    id: string;
    phoneHash: string | null;
    passwordHash: string;
    sealedProfile: string;
    deletionRequestedAt: string | null;
    textAlerts: 0 | 1 | null;
    /** No text about an update goes out before this. */
    nextAlertAt: string | null;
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
  newsTokens: { tokenHash: string; userId: string; sessionHash: string; expiresAt: string };
  /** `userId` is null once the account is deleted. `endedOn` is a day: an instant would link them. */
  endedTokens: { tokenHash: string; userId: string | null; endedOn: string };
  devices: { deviceHash: string; userId: string; signedInAt: string };
  phoneMoves: { id: string; userId: string; sealedReason: string; at: string };
  quotaUses: {
    id: string;
    keyHash: string;
    groupHash: string | null;
    uses: number;
    expiresAt: string;
  };
  pendingAlerts: {
    userId: string;
    requestId: string;
    /** That of its notification. */
    at: string;
    dueAt: string;
    /** An `important` one becomes a `reminder` once it has been texted. */
    kind: 'plain' | 'important' | 'reminder';
  };
  pendingNotices: { id: string; userId: string; sealedText: string; dueAt: string };
  smsOutcomes: { id: string; outcome: string; at: string };
  decoySends: { id: string; uses: string; at: string };
  /** Changes on every call and is worthless after a minute, so it is never synced to disk. */
  'unlogged.callCounts': { caller: string; calls: number; resetsAt: string };
};
