// Shows an alert with Notifee, in place of the last one with its tag.

import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';
import type { PushMessage, Translated } from '@spanlight/shared';
import { phoneLanguage } from '../language';

export const CHANNEL_ID = 'bridge-alerts';

/** Android shows it in its own settings, so it follows the phone's language. */
const CHANNEL_NAME: Translated = {
  en: 'Bridge alerts',
  es: 'Alertas de puentes',
};

export async function showAlert({
  title,
  body,
  tag,
  at,
  bridgeId,
}: PushMessage): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: CHANNEL_NAME[phoneLanguage()],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: tag,
    title,
    body,
    data: bridgeId ? { bridgeId } : {},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      timestamp: Date.parse(at),
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: {
      threadId: tag,
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    },
  });
}
