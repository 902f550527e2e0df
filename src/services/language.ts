import type { Language } from '@aulario/contract';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from '../locales/en';
import { es } from '../locales/es';
import type { Device } from '../types/device';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STORAGE_KEY = 'aulario.language';

export function languageOf(locale: string): Language {
  return locale.startsWith('es') ? 'es' : 'en';
}

export function createI18n(device: Device): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: languageOf(device.locale),
    resources: { en: { translation: en }, es: { translation: es } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  i18n.on('languageChanged', language =>
    device.storage.setItem(STORAGE_KEY, language),
  );
  return i18n;
}

export async function restoreLanguage(
  i18n: I18n,
  device: Device,
): Promise<void> {
  const stored = await device.storage.getItem(STORAGE_KEY);
  if (stored) {
    await i18n.changeLanguage(languageOf(stored));
  }
}
