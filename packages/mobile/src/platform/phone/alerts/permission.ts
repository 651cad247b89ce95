// Whether the phone lets us show alerts.

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PermissionState } from '../../push';
import { CHANNEL_ID } from './show';

// Android says "denied" even before it has asked, so we note that we did.
const asked = createAsyncStorage('permissions-asked');

export async function permissionState(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await asked.getItem('alerts')) ? 'denied' : 'undetermined';
    default:
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
  }
}

export async function askPermission(): Promise<PermissionState> {
  await notifee.requestPermission({ badge: false });
  await asked.setItem('alerts', 'yes');
  return permissionState();
}
