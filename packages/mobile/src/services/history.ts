// A bridge's past raises, and the estimates made from them.

import {
  endpoints,
  type HistoryDepth,
  type Prediction,
  type RaiseDay,
  type RaiseEvent,
  type WeekPattern,
} from '@spanlight/shared';
import { ofBridge, replies } from '../store/replies';
import { ask } from './ask';

interface Depth {
  id: string;
  days: HistoryDepth;
}

export const {
  useRaisesQuery,
  useRaiseDaysQuery,
  usePatternQuery,
  usePredictionQuery,
} = replies.injectEndpoints({
  endpoints: build => ({
    raises: build.query<RaiseEvent[], Depth>({
      query: ({ id, days }) =>
        ask(endpoints.listRaises, { params: { id }, query: { days } }),
      providesTags: ofBridge,
    }),
    raiseDays: build.query<RaiseDay[], Depth>({
      query: ({ id, days }) =>
        ask(endpoints.listRaiseDays, { params: { id }, query: { days } }),
      providesTags: ofBridge,
    }),
    pattern: build.query<WeekPattern, { id: string }>({
      query: params => ask(endpoints.readPattern, { params }),
      providesTags: ofBridge,
    }),
    prediction: build.query<Prediction, { id: string }>({
      query: params => ask(endpoints.readPrediction, { params }),
      providesTags: ofBridge,
    }),
  }),
});
