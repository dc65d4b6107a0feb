import {
  callingCodeOf,
  countryCodes,
  countryName,
  countryNames,
  type Department,
} from '@complaints/contracts';

import { searchKey } from '../domain/search';
import { countryAliases } from './countryAliases';
import type { Translation } from './translation';

/** `aliases` are searched as well as the label; `detail` is shown after it. */
export type Option = Readonly<{
  value: string;
  label: string;
  aliases?: readonly string[];
  detail?: string;
}>;

export function countryOptions({ language }: Translation): Option[] {
  return countryCodes
    .map((value) => {
      const label = countryName(value, language);
      const aliases = [
        countryNames(value, 'ar'),
        countryNames(value, 'en'),
        countryAliases[value] ?? [],
      ].flat();
      return { value, label, aliases, order: searchKey(label) };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

export function diallingOptions(translation: Translation): Option[] {
  return countryOptions(translation).flatMap(({ aliases = [], ...option }) => {
    const code = callingCodeOf(option.value);
    if (!code) return [];
    return { ...option, detail: `+${code}`, aliases: [...aliases, code, `+${code}`, `00${code}`] };
  });
}

export function departmentOptions(
  { either }: Translation,
  departments: readonly Department[]
): Option[] {
  return departments.map(({ id, nameAr, nameEn }) => ({
    value: id,
    label: either(nameAr, nameEn),
    aliases: [nameAr, nameEn],
  }));
}
