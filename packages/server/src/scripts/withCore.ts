// Gives an operator's command the database, brought up to date.

import { processSettings } from '../config/process';
import { openPatientDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import type { Core } from '../services/core';
import { openLog } from '../telemetry/log';
import { createMetrics } from '../telemetry/metrics';

export type WithCore = (work: (core: Core) => Promise<void>) => Promise<void>;

export const withCore: WithCore = async work => {
  const { DATABASE_URL } = processSettings();
  await migrate(DATABASE_URL);
  const db = openPatientDatabase(DATABASE_URL);
  try {
    await work({
      db,
      clock: Date,
      log: openLog('warn'),
      metrics: createMetrics(),
    });
  } finally {
    await db.destroy();
  }
};
