import { useSyncExternalStore } from 'react';

import type { Language } from '@/api/types';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function setInterfaceLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

export function useInterfaceLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, () => (i18n.language === 'af' ? 'af' : 'en'));
}

export function useFormatters(): Formatters {
  return createFormatters(useInterfaceLanguage());
}
