import type { Language } from '@/copy/i18n';
import { useLanguageStore } from '@/store/languageStore';

import { useServices } from './useServices';

/** The user's choice, else the system's. */
export function useLanguage(): Language {
  const { locale } = useServices();
  return useLanguageStore(({ language }) => language ?? locale.language);
}
