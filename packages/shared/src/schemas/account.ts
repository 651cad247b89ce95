// Accounts, sign-in and stars.

import { z } from 'zod';
import {
  bridgeIdSchema,
  instantSchema,
  languageSchema,
  opaqueSchema,
} from './common';

export const providerSchema = z.enum(['apple', 'google', 'facebook']);
export type Provider = z.infer<typeof providerSchema>;

export const viewModeSchema = z.enum(['simple', 'advanced']);
export type ViewMode = z.infer<typeof viewModeSchema>;

const suspensionReasonSchema = z.enum(['strikes', 'moderator']);
export type SuspensionReason = z.infer<typeof suspensionReasonSchema>;

export const userSchema = z.object({
  uid: z.uuid(),
  provider: providerSchema,
  language: languageSchema,
  viewMode: viewModeSchema,
  ageConfirmed: z.boolean(),
  underAge: z.boolean(),
  rulesAcceptedAt: instantSchema.nullable(),
  reportStrikes: z.int(),
  suspendedUntil: instantSchema.nullable(),
  suspensionReason: suspensionReasonSchema.nullable(),
  alertsPausedUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const credentialSchema = z.object({
  provider: providerSchema,
  idToken: opaqueSchema(8192),
  nonce: opaqueSchema(256).describe('As given to the provider, unhashed.'),
  authorizationCode: opaqueSchema(1024)
    .optional()
    .describe("Apple's, so that its token can be revoked on deletion."),
});
export type Credential = z.infer<typeof credentialSchema>;

/** The language and view mode are taken only by a new account. */
export const signInSchema = credentialSchema.extend({
  language: languageSchema.default('en'),
  viewMode: viewModeSchema.default('simple'),
});
export type SignIn = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountChangeSchema = z
  .strictObject({
    language: languageSchema,
    viewMode: viewModeSchema,
    ageConfirmed: z
      .boolean()
      .describe('False means "under 13", and cannot be taken back.'),
    rulesAccepted: z.literal(true),
    alertsPausedUntil: instantSchema.nullable(),
  })
  .partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const favoriteSchema = z.object({
  uid: z.uuid(),
  bridgeId: bridgeIdSchema,
  createdAt: instantSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const starChangeSchema = z.object({
  bridgeId: bridgeIdSchema,
  starred: z.boolean(),
});
export type StarChange = z.infer<typeof starChangeSchema>;
