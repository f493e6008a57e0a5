import type { Language } from '@molaro/core/vocabulary';
import { createInstance, type i18n } from 'i18next';
import en from './en.json';
import ro from './ro.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function languageOf(locale: string): Language {
  return /^ro([-_]|$)/i.test(locale) ? 'ro' : 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { en: { translation: en }, ro: { translation: ro } },
    initAsync: false,
    // React already keeps text as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
