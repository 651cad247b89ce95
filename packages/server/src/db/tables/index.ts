// The row types of every table, for Kysely.

import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { BillingTables } from './billing';
import type { ReportTables } from './reports';
import type { StatusTables } from './status';
import type { VesselTables } from './vessels';

export interface Tables
  extends
    StatusTables,
    AccountTables,
    AlertTables,
    ReportTables,
    BillingTables,
    VesselTables {}
