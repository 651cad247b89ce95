// Android shows nothing of a data message itself. AlertMessagingService runs a
// task here for each one, whether the app is open, in the background or closed.

import { pushMessageSchema, type PushMessage } from '@spanlight/shared';
import { AppRegistry, AppState } from 'react-native';
import { claimLatest } from './order';
import { showAlert } from './show';
import type { Inbox } from './types';

const listeners = new Set<(message: PushMessage) => void>();

async function receive(fields: unknown): Promise<void> {
  const message = pushMessageSchema.safeParse(fields).data;
  if (!message || !(await claimLatest(message))) return;
  if (AppState.currentState === 'active' && listeners.size > 0) {
    listeners.forEach(listener => listener(message));
  } else {
    await showAlert(message);
  }
}

export const inbox: Inbox = {
  open: () => AppRegistry.registerHeadlessTask('ReceiveAlert', () => receive),
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
