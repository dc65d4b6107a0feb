// The one import of this library: each of its builds carries its own 100 KB of metadata.
import {
  getCountryCallingCode,
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';

/** Such as `963`; null for a territory that has none. */
export function callingCodeOf(country: string): string | null {
  return isSupportedCountry(country) ? getCountryCallingCode(country) : null;
}

/** The library lags behind new prefixes, so this is a reason to ask, never to refuse. */
export function looksLikeMobile(e164: string): boolean {
  return isValidPhoneNumber(e164);
}

export function countryOfPhone(e164: string): string | undefined {
  return parsePhoneNumberFromString(e164)?.country;
}

/** In the groups that its owner knows it by, such as `+963 944 567 890`. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** The E.164 form of digits dialled in `country`, or null if no number is that long. */
export function parseDialled(dialled: string, country = ''): string | null {
  const number = parsePhoneNumberFromString(
    dialled,
    isSupportedCountry(country) ? country : undefined
  );
  if (!number) return null;
  // Where lengths vary, a country code typed without its + also passes as a local number.
  const plusLeftOut =
    dialled.startsWith(number.countryCallingCode) &&
    !number.isValid() &&
    looksLikeMobile(`+${dialled}`);
  if (plusLeftOut) return `+${dialled}`;
  return number.isPossible() ? number.number : null;
}
