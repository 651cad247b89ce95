// What every entry point does first and, when it cannot go on, last.

import { config } from 'dotenv';
import { readSettings, type Settings } from './settings';

export function processSettings(): Settings {
  config({ quiet: true });
  return readSettings(process.env);
}

export function exitWith(error: NodeJS.ErrnoException): never {
  // A connection that every address refused has a code, but no message.
  console.error(error.message || `Could not connect (${error.code})`);
  process.exit(1);
}
