import type { DeviceServices } from '@/device/device-services';
import { i18n } from '@/i18n/i18n';
import { clockStore } from '@/lib/clock';

/** Loads the values that outlive a session, and stores each later change to them. */
export async function restorePreferences({ secureStorage }: DeviceServices): Promise<void> {
  const [language, serverOffsetMs] = await Promise.all([
    secureStorage.getItem('language'),
    secureStorage.getItem('serverOffsetMs'),
  ]);
  if (language) await i18n.changeLanguage(language);
  clockStore.setState({ serverOffsetMs: Number(serverOffsetMs) });

  i18n.on('languageChanged', (newLanguage) => void secureStorage.setItem('language', newLanguage));
  clockStore.subscribe((state) => void secureStorage.setItem('serverOffsetMs', String(state.serverOffsetMs)));
}
