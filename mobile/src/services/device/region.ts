import { type Language, LANGUAGES } from '@scanner/domain';
import { getCalendars, getLocales } from 'expo-localization';

/** Mainland France, then the overseas departments and collectivities. */
const FRENCH_TIME_ZONES = [
  'Europe/Paris',
  'America/Cayenne',
  'America/Guadeloupe',
  'America/Marigot',
  'America/Martinique',
  'America/Miquelon',
  'America/St_Barthelemy',
  'Indian/Mayotte',
  'Indian/Reunion',
  'Pacific/Gambier',
  'Pacific/Marquesas',
  'Pacific/Noumea',
  'Pacific/Tahiti',
  'Pacific/Wallis',
];

/** The time zone stands in for a location, which the app never asks for. */
export function scanCountry(): 'FR' | 'ZZ' {
  return FRENCH_TIME_ZONES.includes(getCalendars()[0].timeZone ?? '') ? 'FR' : 'ZZ';
}

export function phoneLanguage(): Language {
  const spoken = getLocales().map((locale) => LANGUAGES.find((language) => language === locale.languageCode));
  return spoken.find((language) => language !== undefined) ?? 'en';
}
