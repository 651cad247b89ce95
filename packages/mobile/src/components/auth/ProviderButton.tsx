// A sign-in button in its provider's own style.

import { capitalised, type Provider } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { BRAND, usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Tap from '../kit/Tap';
import ProviderMark from './ProviderMark';

interface ProviderButtonProps {
  provider: Provider;
  disabled: boolean;
  onPress(): void;
}

export default function ProviderButton({
  provider,
  disabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { t } = useWording();
  const { isDark } = usePalette();
  const { ground, text, edge } =
    BRAND[provider === 'apple' && isDark ? 'appleOnDark' : provider];
  return (
    <Tap
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: ground, borderColor: edge }]}
    >
      <ProviderMark provider={provider} color={text} ground={ground} />
      <Copy type="strong" style={{ color: text }}>
        {t('signIn.with', { provider: capitalised(provider) })}
      </Copy>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.m,
  },
});
