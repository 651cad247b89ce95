// A bridge's radar: asked for once, then kept up by the socket.

import {
  endpoints,
  type Radar,
  type RadarSource,
  type Vessel,
} from '@spanlight/shared';
import type { Thunk } from '../store';
import { ofBridge, replies } from '../store/replies';
import { ask } from './ask';

const radars = replies.injectEndpoints({
  endpoints: build => ({
    radar: build.query<Radar, { id: string }>({
      query: params => ask(endpoints.readRadar, { params }),
      providesTags: ofBridge,
      // Minutes from an earlier visit would be wrong.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useRadarQuery } = radars;

export function takeVessels(
  vessels: Vessel[],
  { bridgeId, receiver }: RadarSource
): Thunk<void> {
  return send => {
    send(
      radars.util.updateQueryData('radar', { id: bridgeId }, radar => ({
        ...radar,
        vessels,
        receiver,
      }))
    );
  };
}

/** Asking again by HTTP meets the same refusal, and deals with it. */
export function radarEnded(): Thunk<void> {
  return send => void send(radars.util.invalidateTags(['Bridge']));
}
