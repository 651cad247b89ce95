// FCM can reorder messages, and a late "up" must not replace the "down" that
// followed it. The times are stored, as the process may end between the two.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { HOUR, type PushMessage } from '@spanlight/shared';

const latestByTag = createAsyncStorage('alert-times');

/** False if a newer alert with this tag has come. Call for one at a time. */
export async function claimLatest({ tag, at }: PushMessage): Promise<boolean> {
  const time = Date.parse(at);
  const tags = await latestByTag.getAllKeys();
  const times = await latestByTag.getMany(tags);
  if (time < Number(times[tag])) return false;

  // The gateway drops an alert within minutes, so old times guard nothing.
  await latestByTag.removeMany(
    tags.filter(old => Number(times[old]) < time - HOUR)
  );
  await latestByTag.setItem(tag, String(time));
  return true;
}
