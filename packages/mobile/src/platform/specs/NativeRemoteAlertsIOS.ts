// Alerts that come straight from APNs, which Notifee passes over. The "IOS" in
// the name keeps codegen from making an Android half.

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the two events. */
  startRelaying(): void;
  /** The bridge of the last alert tapped, given out once. */
  takeTappedBridgeId(): Promise<string | null>;
  /** The fields of an alert that arrived while the app was open. */
  readonly onAlert: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  /** There is a tap to take. */
  readonly onTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RemoteAlertsIOS');
