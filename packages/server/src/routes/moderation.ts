// What the admin build calls.

import { moderationEndpoints as endpoints } from '@spanlight/shared/moderation';
import type { Services } from '../services';
import type { Serve } from './serve';

export function moderationRoutes(
  serve: Serve,
  { shifts, desk }: Services
): void {
  serve(endpoints.requestCode, ({ body }) => shifts.requestCode(body.email));
  serve(endpoints.redeemCode, ({ body }) =>
    shifts.begin(body.email, body.code)
  );
  serve(endpoints.endShift, shifts.end);
  serve(endpoints.listFlags, ({ query }) =>
    desk.flags(query.view, query.before)
  );
  serve(endpoints.actOnFlag, ({ moderator, params, body }) =>
    desk.act(moderator, params.id, body.action)
  );
  serve(endpoints.listLog, ({ query }) => desk.log(query.before));
}
