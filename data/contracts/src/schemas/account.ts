import { Type, type Static } from '@sinclair/typebox';

import {
  count,
  idNumber,
  instant,
  knownPassword,
  nameOrPlace,
  newPassword,
  nullable,
  oneOf,
  oneTimeCode,
  opaqueId,
  optional,
  phoneNumber,
  text,
} from './inputs';

export const locales = ['ar', 'en'] as const;
export type Locale = (typeof locales)[number];

export const codePurposes = ['register', 'login', 'reset', 'changePhone', 'delete'] as const;
export type CodePurpose = (typeof codePurposes)[number];

export const User = Type.Object({
  id: text,
  fullName: text,
  nationalId: nullable(text),
  phone: text,
  locale: oneOf(locales),
  createdAt: instant,
});
export type User = Static<typeof User>;

export const Challenge = Type.Object({
  challengeId: text,
  expiresInSeconds: count,
  resendInSeconds: count,
});
export type Challenge = Static<typeof Challenge>;

/** What a right code gives, by the purpose that it was sent for. */
export type Verified = {
  register: { token: string; user: User };
  login: { token: string; user: User };
  reset: { resetToken: string };
  changePhone: { user: User };
  delete: { eraseBy: string };
};

export const VerifiedAnswer = Type.Partial(
  Type.Object({ token: text, user: User, resetToken: text, eraseBy: instant })
);

export const RegisterBody = Type.Object({
  fullName: nameOrPlace,
  nationalId: optional(idNumber),
  phone: phoneNumber,
  password: newPassword,
  locale: oneOf(locales),
});

/** Logs in, and asks to move the account to a new phone. */
export const PhoneAndPasswordBody = Type.Object({ phone: phoneNumber, password: knownPassword });

export const VerifyBody = Type.Object({ challengeId: opaqueId, code: oneTimeCode });

export const ResendBody = Type.Object({ challengeId: opaqueId });

export const ResetBody = Type.Object({ phone: phoneNumber });

export const ResetConfirmBody = Type.Object({ resetToken: opaqueId, password: newPassword });

export const PasswordChangeBody = Type.Object({ oldPassword: knownPassword, newPassword });

export const AccountBody = Type.Object({ locale: oneOf(locales) });
