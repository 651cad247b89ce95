// The public keys and ids from the build's .env, checked once. A blank one
// turns off the part that needs it.

import Config from 'react-native-config';
import { z } from 'zod';

const keysSchema = z.object({
  APPLE_SERVICE_ID: z.string().optional(),
  APPLE_REDIRECT_URL: z.string().startsWith('https://').optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  FACEBOOK_APP_ID: z.string().regex(/^\d+$/).optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'Use a public token.').optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  PRO_PRODUCT_IDS: z
    .string()
    .default('app.spanlight.pro.monthly,app.spanlight.pro.yearly')
    .transform(ids => ids.split(/\s*,\s*/)),
});
type Keys = z.infer<typeof keysSchema>;

export const keys: Keys = keysSchema.parse(
  Object.fromEntries(Object.entries(Config).filter(([, value]) => value !== ''))
);

export function requireKey<Name extends keyof Keys>(
  name: Name
): NonNullable<Keys[Name]> {
  const value = keys[name];
  if (!value) throw new Error(`This build has no ${name}.`);
  return value;
}
