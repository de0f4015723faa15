import { getName, getNames, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import { normalizeSearchText } from './names';

registerLocale(englishNames);

/** Returns the English name of an ISO 3166-1 alpha-2 code, or the code when it is unknown. */
export function formatCountry(countryCode: string): string {
  return getName(countryCode, 'en') ?? countryCode;
}

/** The options of a country `SelectField`, by name. Aliases such as "UK" match in its search. */
export const COUNTRY_OPTIONS = Object.entries(getNames('en', { select: 'all' }))
  .map(([value, keywords]) => ({ value, label: formatCountry(value), keywords }))
  .sort((a, b) => (normalizeSearchText(a.label) < normalizeSearchText(b.label) ? -1 : 1));
