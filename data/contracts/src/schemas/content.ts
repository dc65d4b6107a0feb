import { Type, type Static } from '@sinclair/typebox';

import { count, text } from './inputs';

export const Department = Type.Object({ id: text, nameAr: text, nameEn: text });
export type Department = Static<typeof Department>;

export const FaqItem = Type.Object({
  id: text,
  questionAr: text,
  questionEn: text,
  answerAr: text,
  answerEn: text,
  order: count,
});
export type FaqItem = Static<typeof FaqItem>;

export const Slide = Type.Object({
  id: text,
  titleAr: text,
  titleEn: text,
  bodyAr: text,
  bodyEn: text,
});
export type Slide = Static<typeof Slide>;
