// One reading of the phone's position. The library asks for permission itself.

import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import { MINUTE, SECOND } from '@spanlight/shared';
import { Linking } from 'react-native';
import type { LocateResult, Locator } from '../device';

const TIMEOUT = 15 * SECOND;

function readPosition(options: GeolocationOptions): Promise<LocateResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      error =>
        resolve(
          error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'
        ),
      { ...options, timeout: TIMEOUT }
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
