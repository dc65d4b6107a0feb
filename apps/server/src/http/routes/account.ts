import {
  AccountBody,
  Challenge,
  PasswordChangeBody,
  PhoneAndPasswordBody,
  User,
} from '@complaints/contracts';

import {
  askForDeletion,
  askToChangePhone,
  changePreferences,
  showAccount,
} from '../../application/accounts/account';
import { changePassword } from '../../application/accounts/passwords';
import { logOut } from '../../application/accounts/signIn';
import type { Endpoint } from '../endpoint';

export const accountEndpoints: Endpoint[] = [
  {
    method: 'GET',
    url: '/account',
    audience: 'citizen',
    summary: 'The signed-in user',
    answers: [[200, User]],
    handle: ({ context, session }) => showAccount(context, session),
  },
  {
    method: 'PATCH',
    url: '/account',
    audience: 'citizen',
    summary: 'Change the language, or whether to text about updates; what is left out stays',
    body: AccountBody,
    answers: [[200, User]],
    handle: ({ context, session, body }) => changePreferences(context, session, body),
  },
  {
    method: 'POST',
    url: '/auth/password/change',
    audience: 'citizen',
    summary: 'Change the password and end the other sessions',
    body: PasswordChangeBody,
    answers: [[204]],
    refusals: ['wrongCredentials', 'samePassword', 'rateLimited'],
    handle: ({ context, session, origin, body }) =>
      changePassword(context, session, origin(), body),
  },
  {
    method: 'POST',
    url: '/auth/phone/change',
    audience: 'citizen',
    summary: 'Send a code to a new phone number',
    body: PhoneAndPasswordBody,
    answers: [[200, Challenge]],
    refusals: ['wrongCredentials', 'samePhone', 'rateLimited', 'sendLimit', 'smsUnavailable'],
    handle: ({ context, session, origin, body }) =>
      askToChangePhone(context, session, origin(), body),
  },
  {
    method: 'POST',
    url: '/account/deletion',
    audience: 'citizen',
    summary: 'Send the code that confirms deleting the account',
    answers: [[200, Challenge]],
    refusals: ['sendLimit', 'smsUnavailable'],
    handle: ({ context, session, origin }) => askForDeletion(context, session, origin()),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    audience: 'citizen',
    summary: 'End this session',
    answers: [[204]],
    handle: ({ context, session }) => logOut(context, session),
  },
];
