// Runs before the tests, so that a missing PostgreSQL or Chromium is one line
// and not a hundred failures.

import { scratchDatabase } from '../../dev/database';
import { exitWith } from '../../packages/server/src/config/process';
import { launchOptions } from '../../dev/chromium';

try {
  launchOptions();
  await (await scratchDatabase()).drop();
} catch (error) {
  exitWith(error);
}
