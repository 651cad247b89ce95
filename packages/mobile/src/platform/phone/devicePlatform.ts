// Which of the two phones this is, in the server's terms.

import type { DevicePlatform } from '@spanlight/shared';
import { Platform } from 'react-native';

export const devicePlatform: DevicePlatform =
  Platform.OS === 'ios' ? 'ios' : 'android';
