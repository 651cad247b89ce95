// Translations, with times, lengths and distances in the same language.

import type { Language } from '@spanlight/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wordingFor, type Wording } from '../helpers/wording';

export function useWording(): Wording {
  const { t, i18n } = useTranslation();
  return useMemo(
    () => wordingFor(t, i18n.language as Language),
    [t, i18n.language]
  );
}
