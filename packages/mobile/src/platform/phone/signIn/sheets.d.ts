// Metro picks sheets.ios.ts or sheets.android.ts.

import type { Sheets } from './types';

export const sheets: Sheets;
