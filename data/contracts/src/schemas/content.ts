import { Type, type Static } from '@sinclair/typebox';

import { count, nullable, text } from './inputs';

const filled = Type.String({ minLength: 1 });

/** May be left out of `authority.json`. The description completes "it must be…". */
const contact = (pattern: string, description: string) =>
  nullable(Type.String({ pattern, description }));

export const Authority = Type.Object(
  {
    nameAr: filled,
    nameEn: filled,
    phone: contact('^\\+?[\\d ()./-]{3,30}$', 'a phone number, such as +963 11 222 3333'),
    email: contact('^[^\\s@:?&]+@[^\\s@?&]+$', 'an email address'),
    website: contact('^https://\\S+$', 'an address that starts with https://'),
  },
  { additionalProperties: false }
);
export type Authority = Static<typeof Authority>;

export const Department = Type.Object({ id: filled, nameAr: filled, nameEn: filled });
export type Department = Static<typeof Department>;

export const FaqItem = Type.Object({
  id: filled,
  questionAr: filled,
  questionEn: filled,
  answerAr: filled,
  answerEn: filled,
  order: count,
});
export type FaqItem = Static<typeof FaqItem>;

export const Slide = Type.Object({
  id: filled,
  titleAr: filled,
  titleEn: filled,
  bodyAr: text,
  bodyEn: text,
});
export type Slide = Static<typeof Slide>;
