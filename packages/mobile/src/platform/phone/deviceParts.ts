// The drivers' parts that need no provider, gateway or store, and so are the
// same in every build.

import { Platform } from 'react-native';
import { keys } from '../../config/keys';
import type { CoreParts, Parts } from '../parts';
import { createNotifications } from './alerts/notifications';
import { locator } from './locator';
import { createNetworkState } from './network';
import CameraStream from './views/CameraStream';
import ClockPicker from './views/ClockPicker';
import TiledRadarMap from './views/TiledRadarMap';

type DeviceParts = Omit<Parts, keyof CoreParts | 'signIn' | 'push' | 'billing'>;

export function createDeviceParts(): DeviceParts {
  // Android's map view won't start without Google's key, whoever's tiles it draws.
  const hasMapKeys =
    keys.MAPBOX_TOKEN && (Platform.OS === 'ios' || keys.GOOGLE_MAPS_API_KEY);
  return {
    notifications: createNotifications(),
    locator,
    network: createNetworkState(),
    RadarMap: hasMapKeys ? TiledRadarMap : null,
    Stream: CameraStream,
    TimePicker: ClockPicker,
  };
}
