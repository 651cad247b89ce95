// Lets the compiler check every translation key.

import type { ADMIN_WORDS } from './admin';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en } & typeof ADMIN_WORDS.en;
  }
}
