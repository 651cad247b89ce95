// The app's two languages.

import { withSpanishArticle, type Language } from '@spanlight/shared';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import { en } from './en';
import { es } from './es';

/** Further namespaces that one build adds. */
export type MoreWords = Record<Language, ResourceLanguage>;

export function openTranslations(language: Language, more?: MoreWords): i18n {
  const translations = createInstance();
  void translations.init({
    lng: language,
    resources: {
      en: { translation: en, ...more?.en },
      es: { translation: es, ...more?.es },
    },
    initAsync: false,
    // Nothing is rendered as markup.
    interpolation: { escapeValue: false },
  });
  translations.services.formatter?.add('hour', withSpanishArticle);
  return translations;
}
