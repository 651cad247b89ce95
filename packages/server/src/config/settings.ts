// Every setting, checked once at start. A part whose settings are missing is
// off; a setting that is present but wrong stops the server.

import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const text = z.string().trim();
const address = z.url({ protocol: /^https?$/ });
const port = z.coerce.number().int().min(0).max(65_535);
const list = text.transform(value => value.split(/[\s,;]+/).filter(Boolean));

/** Hosts that allow only one line per setting spell a line break as \n. */
const pem = text
  .transform(value => value.replaceAll('\\n', '\n'))
  .pipe(z.string().startsWith('-----BEGIN', 'must be the text of a PEM file'));

const privateKey = pem.refine(value => {
  try {
    return createPrivateKey(value);
  } catch {
    return false;
  }
}, 'is not a private key');

const serviceAccountSchema = z.object({
  project_id: text,
  client_email: text,
  private_key: privateKey,
  token_uri: address,
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const serviceAccount = text
  .transform((value, context): unknown => {
    try {
      return JSON.parse(value);
    } catch {
      context.addIssue("must be the JSON of a service account's key file");
      return z.NEVER;
    }
  })
  .pipe(serviceAccountSchema);

const RECEIVER = /^([a-z-]+)=(.+):(\d{1,5})$/;
const receiver = z
  .string()
  .regex(RECEIVER, 'must look like miami-river=host:10110')
  .transform(value => {
    const [, waterwayId = '', host = '', port] = RECEIVER.exec(value) ?? [];
    return { waterwayId, host, port: Number(port) };
  });
export type Receiver = z.infer<typeof receiver>;

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('is needed, such as postgres://user:password@host/spanlight')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: text.optional(),
    PORT: port.default(8080),
    METRICS_PORT: port.optional(),
    PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(12_000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    SECRET_KEY: text.min(32, 'must be at least 32 characters').optional(),

    SEATTLE_FEED_URL: address.default(
      'https://web.seattle.gov/Travelers/api/Map/GetBridgeData'
    ),
    // No default: FL511 may be read only with the state's written consent.
    FLORIDA_FEED_URL: address.optional(),
    REGULATIONS_URL: address.default('https://www.ecfr.gov/api/versioner/v1'),
    AIS_RECEIVERS: list.pipe(z.array(receiver)).default([]),

    APP_ID: text.default('app.spanlight'),
    APPLE_TEAM_ID: text.optional(),
    APPLE_SIGN_IN_KEY_ID: text.optional(),
    APPLE_SIGN_IN_KEY: privateKey.optional(),
    APPLE_SERVICE_ID: text.optional(),
    APPLE_REDIRECT_URL: address.optional(),
    GOOGLE_CLIENT_IDS: list.optional(),
    FACEBOOK_APP_ID: text.optional(),

    APNS_URL: address.default('https://api.push.apple.com'),
    APNS_KEY_ID: text.optional(),
    APNS_KEY: privateKey.optional(),
    FCM_URL: address.default('https://fcm.googleapis.com'),
    FCM_SERVICE_ACCOUNT: serviceAccount.optional(),

    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: text.optional(),

    PRO_PRODUCT_IDS: list.default([
      'app.spanlight.pro.monthly',
      'app.spanlight.pro.yearly',
    ]),
    APPLE_ROOT_CERTIFICATE: pem.optional(),
    PLAY_SERVICE_ACCOUNT: serviceAccount.optional(),
    PLAY_NOTICE_AUDIENCE: text.optional(),
    PLAY_NOTICE_EMAIL: text.optional(),
  })
  .refine(
    settings =>
      settings.SECRET_KEY ??
      !(
        settings.APPLE_SIGN_IN_KEY ??
        settings.GOOGLE_CLIENT_IDS ??
        settings.FACEBOOK_APP_ID ??
        settings.SMTP_URL
      ),
    { path: ['SECRET_KEY'], message: 'is needed once sign-in or mail is on' }
  );

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  // `NAME=` in a .env file means "not set".
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(
    error.issues
      .map(({ path, message }) => `${path.join('.')}: ${message}`)
      .join('\n')
  );
}
