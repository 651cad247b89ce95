// What the simulator and its console say to each other.

import type { SpanState } from '@spanlight/shared';

export const FEED_NAMES = ['seattle', 'florida'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

export const FEED_MODES = [
  'working',
  'silent',
  'hanging',
  'garbled',
  'empty',
  'strange-word',
  'frozen',
] as const;
export type FeedMode = (typeof FEED_MODES)[number];

export const MODERATOR_EMAIL = 'moderator@example.com';

/** The reply of `GET /sim/world`. */
export interface WorldView {
  /** Changes when the world is started afresh. */
  id: string;
  live: boolean;
  clockOffset: number;
  camerasWork: boolean;
  feeds: Record<FeedName, FeedMode>;
  bridges: {
    id: string;
    name: string;
    lat: number;
    lng: number;
    cameraUrl: string | null;
    hasFeed: boolean;
    state: SpanState;
    held: boolean;
  }[];
}
