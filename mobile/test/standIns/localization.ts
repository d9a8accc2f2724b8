import { phone } from '../phone';

export function getLocales() {
  const [languageCode, regionCode = null] = phone.locale.split('-');
  return [{ languageTag: phone.locale, languageCode, regionCode }];
}

export const getCalendars = () => [{ timeZone: phone.timeZone }];
