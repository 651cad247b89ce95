// Sessions, the account and its stars.

import { endpoints } from '@spanlight/shared';
import type { Services } from '../services';
import type { Serve } from './serve';

export function accountRoutes(
  serve: Serve,
  { membership, sessions, profiles, stars }: Services
): void {
  serve(endpoints.signIn, ({ body }) => membership.signIn(body));
  serve(endpoints.signOut, sessions.end);
  serve(endpoints.readAccount, ({ uid }) => profiles.read(uid));
  serve(endpoints.changeAccount, ({ uid, body }) => profiles.change(uid, body));
  serve(endpoints.deleteAccount, ({ uid }) => membership.deleteAccount(uid));
  serve(endpoints.listFavorites, ({ uid }) => stars.list(uid));
  serve(endpoints.changeStar, ({ uid, body }) => stars.change(uid, body));
}
