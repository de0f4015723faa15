import { isTimeZoneInCountry } from '../../shared/format/dateTime';

export const EMERGENCY_NUMBERS = {
  uk: '999',
  india: '112',
  eu: '112',
  northAmerica: '911',
  uae: '998',
  australia: '000',
  newZealand: '111',
  elsewhere: null,
};

export type Region = keyof typeof EMERGENCY_NUMBERS;

export const REGIONS = Object.keys(EMERGENCY_NUMBERS) as Region[];

const COUNTRY_CODES: Partial<Record<Region, string[]>> = {
  uk: ['GB', 'GG', 'IM', 'JE'],
  india: ['IN'],
  eu: 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' '),
  northAmerica: ['US', 'CA'],
  uae: ['AE'],
  newZealand: ['NZ'],
};

export function getRegionForTimeZone(timeZone: string): Region {
  // The time zone database also lists Asia/Tokyo under AU, so Australia is matched by prefix.
  if (timeZone.startsWith('Australia/')) return 'australia';
  const region = REGIONS.find((candidate) =>
    COUNTRY_CODES[candidate]?.some((countryCode) => isTimeZoneInCountry(timeZone, countryCode)),
  );
  return region ?? 'elsewhere';
}
