import { countryCodes, type Department } from '@complaints/contracts';
import arabic from 'i18n-iso-countries/langs/ar.json';
import english from 'i18n-iso-countries/langs/en.json';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/min';

import { searchKey } from '../domain/search';
import type { Translation } from './translation';

/** `aliases` are searched as well as the label; `detail` is shown after it. */
export type Option = Readonly<{ value: string; label: string; aliases?: string; detail?: string }>;

type Names = Record<string, string | string[]>;

const namesOf = (names: Names, code: string) => [names[code] ?? code].flat();

export function countryName({ rtl }: Translation, code: string): string {
  return namesOf((rtl ? arabic : english).countries, code)[0] ?? code;
}

export function countryOptions(translation: Translation): Option[] {
  return countryCodes
    .map((value) => {
      const label = countryName(translation, value);
      const names = [arabic, english].flatMap(({ countries }) => namesOf(countries, value));
      return { value, label, aliases: names.join(' '), order: searchKey(label) };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

export function diallingOptions(translation: Translation): Option[] {
  return countryOptions(translation).flatMap((option) => {
    if (!isSupportedCountry(option.value)) return [];
    const code = getCountryCallingCode(option.value);
    return { ...option, detail: `+${code}`, aliases: `${option.aliases} +${code} 00${code}` };
  });
}

export function departmentOptions(
  { either }: Translation,
  departments: readonly Department[]
): Option[] {
  return departments.map(({ id, nameAr, nameEn }) => ({
    value: id,
    label: either(nameAr, nameEn),
    aliases: `${nameAr} ${nameEn}`,
  }));
}
