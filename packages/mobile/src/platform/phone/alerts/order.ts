// FCM can reorder messages, and a late "up" must not replace the "down" that
// followed it. The times are stored, as the process may end between the two.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PushMessage } from '@spanlight/shared';

const latestByTag = createAsyncStorage('alert-times');

/** False if a newer alert with this tag has come. Call for one at a time. */
export async function claimLatest({ tag, at }: PushMessage): Promise<boolean> {
  const latest = await latestByTag.getItem(tag);
  if (latest && Date.parse(at) < Date.parse(latest)) return false;
  await latestByTag.setItem(tag, at);
  return true;
}
