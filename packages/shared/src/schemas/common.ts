// Fields that many records share.

import { z } from 'zod';

export const instantSchema = z.iso.datetime();
export const bridgeIdSchema = z.string().regex(/^[a-z0-9-]{1,40}$/);
export const daySchema = z.int().min(0).max(6);

/** "HH:mm". "24:00" is the midnight that ends a day. */
export const clockTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use HH:mm, such as 08:30.');

/** A token or proof: printable ASCII, so it is safe in a header or a query. */
export function opaqueSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[!-~]+$/);
}

export const timeZoneSchema = z.enum([
  'America/New_York',
  'America/Los_Angeles',
]);
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const translatedSchema = z.record(languageSchema, z.string());
export type Translated = z.infer<typeof translatedSchema>;

export const positionSchema = z.object({ lat: z.number(), lng: z.number() });
export type Position = z.infer<typeof positionSchema>;
