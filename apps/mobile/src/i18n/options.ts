import { countryCodes, type Department } from '@complaints/contracts';
import arabic from 'i18n-iso-countries/langs/ar.json';
import english from 'i18n-iso-countries/langs/en.json';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/min';

import { searchKey } from '../domain/search';
import type { Words } from './words';

/** `aliases` are searched as well as the label; `detail` is shown after it. */
export type Option = Readonly<{ value: string; label: string; aliases?: string; detail?: string }>;

type Names = Record<string, string | string[]>;

const namesOf = (names: Names, code: string) => [names[code] ?? code].flat();

export function countryName({ rtl }: Words, code: string): string {
  return namesOf((rtl ? arabic : english).countries, code)[0] ?? code;
}

export function countryOptions(words: Words): Option[] {
  return countryCodes
    .map((value) => {
      const label = countryName(words, value);
      const names = [arabic, english].flatMap(({ countries }) => namesOf(countries, value));
      return { value, label, aliases: names.join(' '), order: searchKey(label) };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

export function diallingOptions(words: Words): Option[] {
  return countryOptions(words).flatMap((option) => {
    if (!isSupportedCountry(option.value)) return [];
    const code = getCountryCallingCode(option.value);
    return { ...option, detail: `+${code}`, aliases: `${option.aliases} +${code} 00${code}` };
  });
}

export function departmentOptions({ either }: Words, departments: readonly Department[]): Option[] {
  return departments.map(({ id, nameAr, nameEn }) => ({
    value: id,
    label: either(nameAr, nameEn),
    aliases: `${nameAr} ${nameEn}`,
  }));
}
