// What both builds stand on: gestures, safe areas, language and toasts.

import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Language } from '@spanlight/shared';
import { openTranslations, type MoreWords } from '../../locales';
import { usePalette } from '../../theme/palette';
import Toasts from '../kit/Toasts';
import CrashGuard from './CrashGuard';

interface ShellProps extends PropsWithChildren {
  language: Language;
  moreWords?: MoreWords;
}

export default function Shell({
  language,
  moreWords,
  children,
}: ShellProps): ReactElement {
  const { page, isDark } = usePalette();
  const [i18n] = useState(() => openTranslations(language, moreWords));
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: page }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <CrashGuard>{children}</CrashGuard>
          <Toasts />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
