import { useTranslation } from 'react-i18next';

import type { Language } from '@/copy/i18n';

/** The one being spoken: the user's choice, else the system's. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
