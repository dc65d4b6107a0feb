import { Type, type Static } from '@sinclair/typebox';

import { limits } from '../limits';
import {
  count,
  freeText,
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
  /** Whether to text about unread updates; null until the citizen has chosen. */
  textAlerts: nullable(Type.Boolean()),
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

/** What is left out stays as it is. */
export const AccountBody = Type.Object({
  locale: optional(oneOf(locales)),
  textAlerts: optional(Type.Boolean()),
});

/** Opens `GET /news` and nothing else. */
export const NewsToken = Type.Object({ token: text });
export type NewsToken = Static<typeof NewsToken>;

/** Moves the account of a citizen who has lost their number. */
export const ApplicantPhoneBody = Type.Object({
  phone: phoneNumber,
  reason: freeText(1, limits.longTextLength),
});

export const SentText = Type.Object({ to: text, text, at: instant });
export type SentText = Static<typeof SentText>;
