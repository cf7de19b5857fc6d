import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { BUNDLED } from './bundled';
import type { en } from './en';

export const LANGUAGES = ['en', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: BUNDLED,
  // React renders text as text, and a name with braces in it is never read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export async function speakLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle('it', 'translation', (await import('./it')).it);
  }
  await i18n.changeLanguage(language);
}
