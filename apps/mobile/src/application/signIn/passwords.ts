import type { Clean, ErrorCode, PasswordChangeBody, ResetConfirmBody } from '@complaints/contracts';

import { asFailure } from '../../domain/failure';
import { renewNewsToken } from '../tracking/backgroundCheck';
import { publicApi, requireOnline } from '../session/connection';
import { openAccount } from '../session/openAccount';
import { logOut } from '../session/session';
import { dropNotice, isNoticeWaiting, leaveNotice, type AccountNotice } from './notice';

type Outcome = 'changed' | 'mayHaveChanged';

type Saving = Readonly<{
  send(): Promise<void>;
  done: AccountNotice;
  inDoubt: AccountNotice;
  /** How the server refuses the same call once it has worked. */
  refusalOfRepeat: ErrorCode;
}>;

/** The doubt is noted before the call, so that it stands however the citizen leaves the screen. */
async function savePassword({ send, done, inDoubt, refusalOfRepeat }: Saving): Promise<Outcome> {
  await requireOnline();
  const replyLost = isNoticeWaiting(inDoubt);
  leaveNotice(inDoubt);
  try {
    await send();
  } catch (error) {
    const failure = asFailure(error);
    if (replyLost && failure.code === refusalOfRepeat) return 'mayHaveChanged';
    if (!replyLost && failure.status) dropNotice(inDoubt);
    throw error;
  }
  leaveNotice(done);
  return 'changed';
}

export function finishPasswordReset(body: Clean<typeof ResetConfirmBody>, signal?: AbortSignal) {
  return savePassword({
    send: () => publicApi.confirmReset(body, signal),
    done: 'passwordReset',
    inDoubt: 'tryNewPassword',
    refusalOfRepeat: 'codeExpired',
  });
}

export function changePassword(body: Clean<typeof PasswordChangeBody>, signal?: AbortSignal) {
  return savePassword({
    send: () => openAccount().api.changePassword(body, signal).finally(renewNewsToken),
    done: 'passwordChanged',
    inDoubt: 'passwordMayHaveChanged',
    refusalOfRepeat: 'wrongCredentials',
  });
}

/** Only logging in shows which of the two passwords holds. */
export function logOutToTryPassword(): Promise<void> {
  leaveNotice('tryNewPassword');
  return logOut();
}
