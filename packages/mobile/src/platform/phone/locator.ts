// One reading of the phone's position. The library asks for permission itself.

import Geolocation from '@react-native-community/geolocation';
import { MINUTE, SECOND } from '@spanlight/shared';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocateResult, Locator } from '../device';

interface Reading {
  enableHighAccuracy: boolean;
  maximumAge: number;
}

const TIMEOUT = 15 * SECOND;

/**
 * On Android the library would ask for an exact position at every reading, even
 * of someone who chose an approximate one and when that is enough.
 */
async function askOnlyIfNeeded({ enableHighAccuracy }: Reading): Promise<void> {
  const mayApproximate = await PermissionsAndroid.check(
    'android.permission.ACCESS_COARSE_LOCATION'
  );
  Geolocation.setRNConfiguration({
    skipPermissionRequests: mayApproximate && !enableHighAccuracy,
  });
}

async function readPosition(
  reading: Reading,
  mayRepeat = true
): Promise<LocateResult> {
  if (Platform.OS === 'android') await askOnlyIfNeeded(reading);
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) => {
        // iOS first answers with its cached position, whatever age was asked for.
        const isOld = Date.now() - timestamp > reading.maximumAge + TIMEOUT;
        resolve(
          isOld && mayRepeat
            ? readPosition(reading, false)
            : {
                lat: coords.latitude,
                lng: coords.longitude,
                accuracyM: coords.accuracy,
              }
        );
      },
      error =>
        resolve(
          error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'
        ),
      { ...reading, timeout: TIMEOUT }
    );
  });
}

export const locator: Locator = {
  async locate(need) {
    if (need === 'rough') {
      return readPosition({
        enableHighAccuracy: false,
        maximumAge: 10 * MINUTE,
      });
    }
    const exact = await readPosition({
      enableHighAccuracy: true,
      maximumAge: 0,
    });
    // Android refuses GPS to an app allowed only an approximate position. That
    // position lets the app say "too imprecise" rather than "location is off".
    return exact === 'unavailable'
      ? readPosition({ enableHighAccuracy: false, maximumAge: 0 })
      : exact;
  },
  openSettings: () => void Linking.openSettings(),
};
