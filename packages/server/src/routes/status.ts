// One bridge's status, and the server's own.

import { endpoints } from '@spanlight/shared';
import type { Services } from '../services';
import type { Serve } from './serve';

export function statusRoutes(serve: Serve, { board, health }: Services): void {
  serve(endpoints.readStatus, ({ params }) => board.statusOf(params.id));
  serve(endpoints.readHealth, health);
}
