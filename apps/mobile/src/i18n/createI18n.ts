import { localesByLanguage } from '@workforce/domain/language';
import { createInstance, type i18n } from 'i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/** English on an English device, and Spanish on any other. */
export function createI18n(languageCode: string): i18n {
  const language = languageCode === 'en' ? 'en' : 'es';
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    initAsync: false,
    interpolation: {
      // React renders interpolated values as text.
      escapeValue: false,
      // The number format reads it. Plain `es` would write 12,000 as 12.000.
      defaultVariables: { locale: localesByLanguage[language] },
    },
  });
  return instance;
}
