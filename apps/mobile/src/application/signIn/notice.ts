import { create } from 'zustand';

/** Each notice, by the screen that shows it. */
const screenOfNotice = {
  deleted: 'Welcome',
  expired: 'LogIn',
  usePassword: 'LogIn',
  codeUsed: 'LogIn',
  resetCodeUsed: 'LogIn',
  passwordReset: 'LogIn',
  tryNewPassword: 'LogIn',
  phoneChanged: 'Account',
  passwordChanged: 'Account',
  phoneMayHaveChanged: 'Account',
  passwordMayHaveChanged: 'Account',
} as const;

export type AccountNotice = keyof typeof screenOfNotice;
export type NoticeScreen = (typeof screenOfNotice)[AccountNotice];

const useNotice = create(() => ({ waiting: null as AccountNotice | null }));

/** Held in memory until its screen has shown it, so that the next person does not read it. */
export function leaveNotice(notice: AccountNotice): void {
  useNotice.setState({ waiting: notice });
}

export function isNoticeWaiting(notice: AccountNotice): boolean {
  return useNotice.getState().waiting === notice;
}

export function dropNotice(notice: AccountNotice): void {
  if (isNoticeWaiting(notice)) useNotice.setState({ waiting: null });
}

export function useNoticeFor(screen: NoticeScreen): AccountNotice | null {
  return useNotice(({ waiting }) =>
    waiting && screenOfNotice[waiting] === screen ? waiting : null
  );
}
