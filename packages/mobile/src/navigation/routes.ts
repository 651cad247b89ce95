// The screens, and what each is opened with.

import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Bridge, SpanState } from '@spanlight/shared';

export type ProScreen = 'Radar' | 'History';

export type Routes = {
  Home: undefined;
  Bridge: { id: string };
  Rules: { id: string };
  Radar: { id: string };
  History: { id: string };
  /** With an `answer` to a waiting report, it is sent without a second tap. */
  Report: { id: string; answer?: SpanState };
  /** The bridge with this id is listed first. */
  Alerts: { id: string } | undefined;
  Paywall: { id: string; then?: ProScreen } | undefined;
  SignIn: undefined;
  Preferences: undefined;
  Privacy: undefined;
  CommunityRules: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type BridgeScreenProps<Name extends keyof Routes> = ScreenProps<Name> & {
  bridge: Bridge;
};

export function useRoutes(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
