// Takes over Android's back button for as long as the caller is mounted.

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onBack]);
}
