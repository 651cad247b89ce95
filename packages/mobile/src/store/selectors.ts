// Questions that several screens ask of the state.

import { isAhead, MINUTE, type Bridge } from '@spanlight/shared';
import type { State } from '.';

export function bridgeIn(state: State, id: string): Bridge | undefined {
  return state.bridges.list.find(bridge => bridge.id === id);
}

/** The time, for whatever should redraw once a minute and no more. */
export function thisMinute({ phone }: State): number {
  return phone.now - (phone.now % MINUTE);
}

export function isAdvanced({ preferences }: State): boolean {
  return preferences.viewMode === 'advanced';
}

export function isSignedIn({ account }: State): boolean {
  return account.user !== null;
}

export function isPro({ account: { entitlement }, phone }: State): boolean {
  return !!entitlement?.pro && isAhead(entitlement.expiresAt, phone.now);
}

export function pausedUntil({ account, phone }: State): string | null {
  const until = account.user?.alertsPausedUntil ?? null;
  return isAhead(until, phone.now) ? until : null;
}
