// Every call that the admin build can make.

import { z } from 'zod';
import type { Endpoint } from '../contract/endpoint';
import {
  codeAnswerSchema,
  codeRequestSchema,
  flagPageSchema,
  flagSchema,
  flagViewSchema,
  logPageSchema,
  moderationActionSchema,
} from './schemas';

const rowId = z.coerce.number<number>().pipe(z.int32().positive());

export const moderationEndpoints = {
  requestCode: {
    method: 'post',
    path: '/moderation/codes',
    access: 'anyone',
    summary: 'Mail a sign-in code. The reply is the same for any address',
    body: codeRequestSchema,
  },
  redeemCode: {
    method: 'post',
    path: '/moderation/session',
    access: 'anyone',
    summary: "Exchange a code for a moderator's session",
    body: codeAnswerSchema,
    reply: z.object({ token: z.string() }),
  },
  endShift: {
    method: 'delete',
    path: '/moderation/session',
    access: 'moderator',
    summary: 'Sign out',
  },
  listFlags: {
    method: 'get',
    path: '/moderation/flags',
    access: 'moderator',
    summary: 'A page of flags, newest first',
    query: z.object({
      view: flagViewSchema.default('open'),
      before: rowId.optional(),
    }),
    reply: flagPageSchema,
  },
  actOnFlag: {
    method: 'post',
    path: '/moderation/flags/:id/actions',
    access: 'moderator',
    summary: 'Act on a flag, its report or its reporter',
    params: z.object({ id: rowId }),
    body: z.object({ action: moderationActionSchema }),
    reply: flagSchema,
  },
  listLog: {
    method: 'get',
    path: '/moderation/log',
    access: 'moderator',
    summary: "A page of moderators' actions, newest first",
    query: z.object({ before: rowId.optional() }),
    reply: logPageSchema,
  },
} as const satisfies Record<string, Endpoint>;
