// APNs's provider API, with its own status codes and reasons. It also insists
// on the optional headers and keys without which an alert would behave wrongly.

import type { Http2Session, IncomingHttpHeaders } from 'node:http2';
import {
  deviceSchema,
  HOUR,
  MINUTE,
  pushMessageSchema,
  SECOND,
  type Clock,
} from '@spanlight/shared';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { APPLE_TEAM_ID, CLIENT_IDS } from '../identity/clients';
import { newAppleKeyPair, toPem } from '../identity/keys';
import type { Answer, GatewayRequest, Protocol } from './gatewayServer';

const KEY_ID = 'SIMAPNS001';
const DEVICE_PATH = '/3/device/';
const MAX_PAYLOAD_BYTES = 4096;
const STREAMS_ONCE_TRUSTED = 1000;
const SOONEST_RENEWAL = 20 * MINUTE;

/** Node reads a header as one character for each byte. */
const HEADER_RULES: [name: string, schema: z.ZodType, reason: string][] = [
  ['apns-topic', z.string(), 'MissingTopic'],
  ['apns-topic', z.literal(CLIENT_IDS.apple), 'DeviceTokenNotForTopic'],
  ['apns-push-type', z.literal('alert'), 'InvalidPushType'],
  ['apns-priority', z.literal('10').optional(), 'BadPriority'],
  ['apns-collapse-id', z.string().min(1).max(64), 'BadCollapseId'],
  ['apns-expiration', z.string().regex(/^\d{10}$/), 'BadExpirationDate'],
];

const { title, body, ...customKeys } = pushMessageSchema.shape;
const payloadSchema = z
  .strictObject({
    ...customKeys,
    aps: z.strictObject({
      alert: z.strictObject({ title, body }),
      sound: z.literal('default'),
      'thread-id': z.string(),
      'interruption-level': z.literal('time-sensitive'),
    }),
  })
  .refine(({ aps, tag }) => aps['thread-id'] === tag)
  .transform(({ aps, ...custom }) => ({ ...aps.alert, ...custom }));

function refusal(status: number, reason: string): Answer {
  return { status, json: { reason } };
}

function faultInHeaders(headers: IncomingHttpHeaders): Answer | null {
  if (headers[':method'] !== 'POST') return refusal(405, 'MethodNotAllowed');
  if (!headers[':path']?.startsWith(DEVICE_PATH))
    return refusal(404, 'BadPath');
  for (const [name, schema, reason] of HEADER_RULES) {
    if (!schema.safeParse(headers[name]).success) return refusal(400, reason);
  }
  return null;
}

export function apnsProtocol(clock: Clock): Protocol {
  const { privateKey, publicKey } = newAppleKeyPair();
  const verified = new Map<string, Promise<number | null>>();
  const tokenInUse = new WeakMap<Http2Session, { text: string; at: number }>();

  /** When the token was issued, or null if it is not ours. */
  async function verify(authorization: string): Promise<number | null> {
    const [, token = ''] = /^bearer (.+)$/.exec(authorization) ?? [];
    return jwtVerify(token, publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_TEAM_ID,
    }).then(
      ({ protectedHeader: { kid }, payload: { iat } }) =>
        kid === KEY_ID && iat ? iat * SECOND : null,
      () => null
    );
  }

  async function faultInToken({
    session,
    headers: { authorization: text },
  }: GatewayRequest): Promise<Answer | null> {
    if (!text) return refusal(403, 'MissingProviderToken');
    if (!verified.has(text)) verified.set(text, verify(text));
    const at = await verified.get(text);
    if (!at || at > clock.now() + HOUR) {
      return refusal(403, 'InvalidProviderToken');
    }
    if (clock.now() > at + HOUR) return refusal(403, 'ExpiredProviderToken');

    const last = tokenInUse.get(session);
    if (last && text !== last.text && at < last.at + SOONEST_RENEWAL) {
      return refusal(429, 'TooManyProviderTokenUpdates');
    }
    if (!last && !session.destroyed) {
      session.settings({ maxConcurrentStreams: STREAMS_ONCE_TRUSTED });
    }
    tokenInUse.set(session, { text, at });
    return null;
  }

  return {
    settings: {
      APPLE_TEAM_ID,
      APNS_KEY_ID: KEY_ID,
      APNS_KEY: toPem(privateKey),
    },
    // A connection gets one stream until it has shown a valid token.
    streamsAtFirst: 1,
    async read(request) {
      const { headers, size, json } = request;
      const fault = (await faultInToken(request)) ?? faultInHeaders(headers);
      if (fault) return fault;
      const { data: token } = deviceSchema.shape.token.safeParse(
        headers[':path']?.slice(DEVICE_PATH.length)
      );
      if (!token) return refusal(400, 'BadDeviceToken');
      if (size > MAX_PAYLOAD_BYTES) return refusal(413, 'PayloadTooLarge');
      const { data: message } = payloadSchema.safeParse(json);
      if (!message) return refusal(400, 'PayloadEmpty');
      if (headers['apns-collapse-id'] !== message.tag) {
        return refusal(400, 'BadCollapseId');
      }
      const expiresAt = Number(headers['apns-expiration']) * SECOND;
      return { token, ...message, expiresAt };
    },
    answers: {
      sent: { status: 200 },
      gone: refusal(410, 'Unregistered'),
      429: refusal(429, 'TooManyRequests'),
      500: refusal(500, 'InternalServerError'),
    },
  };
}
