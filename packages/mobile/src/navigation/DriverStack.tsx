// The drivers' screens, in one stack with our own headers.

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import withBridge from '../components/shell/withBridge';
import { useHost } from '../context/host';
import SignInScreen from '../screens/auth/SignInScreen';
import AlertScheduleScreen from '../screens/main/AlertScheduleScreen';
import BridgeListScreen from '../screens/main/BridgeListScreen';
import BridgeScreen from '../screens/main/BridgeScreen';
import CommunityRulesScreen from '../screens/main/CommunityRulesScreen';
import HistoryScreen from '../screens/main/HistoryScreen';
import PaywallScreen from '../screens/main/PaywallScreen';
import PreferencesScreen from '../screens/main/PreferencesScreen';
import PrivacyScreen from '../screens/main/PrivacyScreen';
import RadarScreen from '../screens/main/RadarScreen';
import ReportScreen from '../screens/main/ReportScreen';
import RulesScreen from '../screens/main/RulesScreen';
import { heedAlert } from '../services/bridges';
import { useSend } from '../store';
import { usePalette } from '../theme/palette';
import { LINKING } from './linking';
import type { Routes, ScreenProps } from './routes';

const Stack = createNativeStackNavigator<Routes>();
const Bridge = withBridge<ScreenProps<'Bridge'>>(BridgeScreen);
const Rules = withBridge<ScreenProps<'Rules'>>(RulesScreen);
const Report = withBridge<ScreenProps<'Report'>>(ReportScreen);
const Radar = withBridge<ScreenProps<'Radar'>>(RadarScreen);
const History = withBridge<ScreenProps<'History'>>(HistoryScreen);

export default function DriverStack(): ReactElement {
  const { notifications } = useHost();
  const { page, isDark } = usePalette();
  const navigation = useNavigationContainerRef<Routes>();
  const send = useSend();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    function open(id: string | null): void {
      if (!id) return;
      void send(heedAlert(id));
      navigation.navigate('Bridge', { id });
    }
    void notifications.launchBridgeId().then(open);
    return notifications.onTap(open);
  }, [isReady, navigation, notifications, send]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: page },
      }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={BridgeListScreen} />
          <Stack.Screen name="Bridge" component={Bridge} />
          <Stack.Screen name="Rules" component={Rules} />
          <Stack.Screen name="Report" component={Report} />
          <Stack.Screen name="Radar" component={Radar} />
          <Stack.Screen name="History" component={History} />
          <Stack.Screen name="Alerts" component={AlertScheduleScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Preferences" component={PreferencesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen
            name="CommunityRules"
            component={CommunityRulesScreen}
          />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
