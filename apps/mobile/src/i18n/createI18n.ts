import { createInstance, type i18n } from 'i18next';

import { resources, type Language } from './resources';

/** The instance is ready on return, because every translation is bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt file names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
