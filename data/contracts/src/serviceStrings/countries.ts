import arabic from 'i18n-iso-countries/langs/ar.json';
import english from 'i18n-iso-countries/langs/en.json';

import type { Locale } from '../schemas/account';

type Names = Record<string, string | string[] | undefined>;

const listed: Record<Locale, Names> = { ar: arabic.countries, en: english.countries };

/** Where the standard's first name is not the one that people look for. */
const everyday: Record<Locale, Names> = {
  ar: { BY: 'بيلاروسيا', CZ: 'التشيك', MM: 'ميانمار', OM: 'عُمان', SZ: 'إسواتيني' },
  en: {
    BN: 'Brunei',
    CN: 'China',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
  },
};

/** A country's names, the everyday one first. */
export function countryNames(code: string, locale: Locale): string[] {
  return [everyday[locale][code] ?? [], listed[locale][code] ?? []].flat();
}

export function countryName(code: string, locale: Locale): string {
  return countryNames(code, locale)[0] ?? code;
}
