import type { Language } from '@scanner/domain';
import { createInstance } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { declareLanguage } from './pageLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Only the language in use is loaded. English is always there, for a start that fails before it is. */
const TRANSLATIONS: Record<Language, () => Promise<typeof en>> = {
  en: () => Promise.resolve(en),
  fr: async () => (await import('./locales/fr')).fr,
  it: async () => (await import('./locales/it')).it,
  de: async () => (await import('./locales/de')).de,
  es: async () => (await import('./locales/es')).es,
  pt: async () => (await import('./locales/pt')).pt,
  nl: async () => (await import('./locales/nl')).nl,
};

/** Each in its own language, so that a visitor can find theirs. */
export const NATIVE_NAMES: Record<Language, string> = {
  fr: 'Français',
  en: 'English',
  it: 'Italiano',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  nl: 'Nederlands',
};

export const i18n = createInstance();
i18n.on('languageChanged', declareLanguage);

const loader = resourcesToBackend((language: Language) => TRANSLATIONS[language]());

void i18n
  .use(initReactI18next)
  .use(loader)
  .init({
    resources: { en: { translation: en } },
    partialBundledLanguages: true,
    react: { useSuspense: false },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native draws text as text.
    interpolation: { escapeValue: false },
  });
