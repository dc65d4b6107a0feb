import type * as contract from '@complaints/contracts';

import { startChallenge, useChallenge } from './challenge';
import { publicApi, requireOnline } from '../session/connection';
import { openAccount } from '../session/openAccount';
import { useProfile } from '../session/profile';
import { useSession } from '../session/session';

type PhoneAndPassword = contract.Clean<typeof contract.PhoneAndPasswordBody>;

export const register = (body: contract.Clean<typeof contract.RegisterBody>) =>
  startChallenge('register', body.phone, () => publicApi.register(body));

export const logIn = (body: PhoneAndPassword) =>
  startChallenge('login', body.phone, () => publicApi.logIn(body));

export const askPasswordReset = (phone: string) =>
  startChallenge('reset', phone, () => publicApi.askReset(phone));

export const askPhoneChange = (body: PhoneAndPassword) =>
  startChallenge('changePhone', body.phone, () => openAccount().api.askPhoneChange(body));

export const askDeletion = () =>
  startChallenge('delete', useProfile.getState().user?.phone ?? '', openAccount().api.askDeletion);

export async function finishPasswordReset(password: string): Promise<void> {
  await requireOnline();
  await publicApi.confirmReset({ resetToken: useChallenge.getState().resetToken, password });
  useChallenge.setState({ resetToken: '', phone: '' });
  useSession.setState({ notice: 'passwordReset' });
}

export async function changePassword(body: contract.Clean<typeof contract.PasswordChangeBody>) {
  await requireOnline();
  await openAccount().api.changePassword(body);
}
