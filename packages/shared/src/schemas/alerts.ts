// Alert windows and the devices that alerts go to. The form and the server
// both validate with these.

import { z } from 'zod';
import {
  bridgeIdSchema,
  clockTimeSchema,
  daySchema,
  instantSchema,
} from './common';

export const MAX_WINDOWS_PER_BRIDGE = 4;

/** The app finds its own wording for an issue by these messages. */
export const WINDOW_PROBLEMS = {
  noDays: 'Choose at least one day.',
  noLength: 'The end must be after the start.',
  overnight:
    'The end must be after the start. To cover a night, use two windows.',
} as const;

const windowFields = {
  days: z.array(daySchema).min(1, WINDOW_PROBLEMS.noDays).max(7),
  start: clockTimeSchema,
  end: clockTimeSchema,
  notifyUp: z.boolean().default(true),
  notifyDown: z.boolean().default(true),
  vesselHeadsUp: z.boolean().default(false),
};

export const windowDraftSchema = z
  .object(windowFields)
  .refine(({ start, end }) => end !== start, {
    path: ['end'],
    message: WINDOW_PROBLEMS.noLength,
  })
  .refine(({ start, end }) => end >= start, {
    path: ['end'],
    message: WINDOW_PROBLEMS.overnight,
  });
export type WindowDraft = z.infer<typeof windowDraftSchema>;

export const windowsChangeSchema = z.object({
  bridgeId: bridgeIdSchema,
  windows: z
    .array(windowDraftSchema)
    .max(
      MAX_WINDOWS_PER_BRIDGE,
      `A bridge can have at most ${MAX_WINDOWS_PER_BRIDGE} windows.`
    ),
});
export type WindowsChange = z.infer<typeof windowsChangeSchema>;

export const alertWindowSchema = z.object({
  id: z.uuid(),
  uid: z.uuid(),
  bridgeId: bridgeIdSchema,
  ...windowFields,
});
export type AlertWindow = z.infer<typeof alertWindowSchema>;

/** "Tell me when it's down": a one-off window that ends with its alert. */
export const downWatchSchema = z.object({
  bridgeId: bridgeIdSchema,
  expiresAt: instantSchema,
});
export type DownWatch = z.infer<typeof downWatchSchema>;

export const downWatchChangeSchema = z.object({
  bridgeId: bridgeIdSchema,
  watching: z.boolean(),
});
export type DownWatchChange = z.infer<typeof downWatchChangeSchema>;

export const deviceSchema = z.object({
  token: z.string().regex(/^[\w:.-]{1,512}$/),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;
export type DevicePlatform = Device['platform'];

/** An alert as it reaches a phone. A later one with the same tag replaces it. */
export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  tag: z.string(),
  at: instantSchema,
  bridgeId: bridgeIdSchema.optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
