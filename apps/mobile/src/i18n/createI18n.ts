import { createInstance, type i18n } from 'i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/** English on an English device, and Spanish on any other. */
export function createI18n(languageCode: string): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: languageCode === 'en' ? 'en' : 'es',
    initAsync: false,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
