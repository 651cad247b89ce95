// The server that a release build talks to. Sessions travel there, so only
// HTTPS will do.

import Config from 'react-native-config';
import { z } from 'zod';

export const serverUrl: string = z
  .string()
  .regex(/^https:\/\/[^\s/]\S*$/, 'SERVER_URL must be an https:// address.')
  .parse(Config.SERVER_URL ?? '')
  .replace(/\/+$/, '');
