// Android has no store module, so it sells nothing. iOS has billing.ios.ts.

import type { BillingService } from '../billing';

export const billing: BillingService | null = null;
