// The phone's address at its push gateway: APNs on iOS, FCM on Android.

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Never prompts. The token, and each later one, comes by `onToken`. */
  requestToken(): void;
  readonly onToken: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PushToken');
