import { formatCalendarDate, type Locale } from '@complaints/contracts';
import { format } from 'date-fns/format';
import { I18n } from 'i18n-js';
import { createContext, use } from 'react';

import { ar } from './ar';
import { en, type Strings } from './en';

type PathsOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string }
    ? Key
    : `${Key}.${PathsOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = PathsOf<Strings>;

const i18n = new I18n({ ar, en });

// Hermes has no Intl.PluralRules to rely on.
i18n.pluralization.register('ar', (_, count) => {
  const lastTwo = count % 100;
  const few = lastTwo >= 3 && lastTwo <= 10 ? 'few' : 'other';
  return [['zero', 'one', 'two'][count] ?? (lastTwo >= 11 ? 'many' : few), 'other'];
});

function translationFor(language: Locale) {
  const rtl = language === 'ar';
  const translate = (key: TranslationKey, values?: object): string =>
    i18n.t(key, { ...values, locale: language });
  // A lookup is slow enough to show in a list, whose rows repeat the same few words.
  const looked: Partial<Record<TranslationKey, string>> = {};
  return {
    language,
    rtl,
    t: (key: TranslationKey, values?: object): string =>
      values ? translate(key, values) : (looked[key] ??= translate(key)),
    /** The one of a server text's two versions to show. */
    either: (arabic: string, english: string) => (rtl ? arabic : english),
    /** The day of an instant, in the phone's time zone. */
    day: (at: string | Date) => formatCalendarDate(format(at, 'yyyy-MM-dd'), language),
    moment: (at: string) => format(at, rtl ? 'yyyy/M/d، HH:mm' : 'd MMM yyyy, HH:mm'),
  };
}

export type Translation = ReturnType<typeof translationFor>;

const translations = { ar: translationFor('ar'), en: translationFor('en') };

export const LanguageContext = createContext<Locale>('en');

export function useTranslation(): Translation {
  return translations[use(LanguageContext)];
}

/** Each in its own script, so that anyone can find theirs. */
export const languageNames: Record<Locale, string> = { ar: 'العربية', en: 'English' };
