// The first of the phone's preferred languages that the app speaks.

import { languageSchema, type Language } from '@spanlight/shared';
import { findBestLanguageTag } from 'react-native-localize';

export function phoneLanguage(): Language {
  return findBestLanguageTag(languageSchema.options)?.languageTag ?? 'en';
}
