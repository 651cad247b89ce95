// What a monitor needs to know about one server process.

import { z } from 'zod';

export const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  database: z.enum(['up', 'down']),
  feeds: z.record(
    z.string(),
    z.object({
      state: z.enum(['live', 'silent', 'frozen']),
      ageSec: z.int().nullable(),
    })
  ),
  off: z.array(z.string()).describe('Parts that lack their settings.'),
});
export type Health = z.infer<typeof healthSchema>;
