// Why an account helps, and the three ways to get one. Afterwards the user is
// back where they were, and what they set out to do is done.

import { providerSchema, Refusal, type Provider } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ProviderButton from '../../components/auth/ProviderButton';
import Copy from '../../components/kit/Copy';
import Glyph from '../../components/kit/Glyph';
import {
  Bell,
  CalendarClock,
  Megaphone,
  Star,
} from '../../components/kit/icons';
import Row from '../../components/kit/Row';
import Page from '../../components/shell/Page';
import SpanMark from '../../components/status/SpanMark';
import { useHost } from '../../context/host';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import type { ScreenProps } from '../../navigation/routes';
import { signIn } from '../../services/session';
import { useSend } from '../../store';
import { SPACE } from '../../theme/metrics';

const REASONS = [
  { name: 'alerts', icon: Bell },
  { name: 'stars', icon: Star },
  { name: 'today', icon: CalendarClock },
  { name: 'reports', icon: Megaphone },
] as const;

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { signIn: providers, afterSignIn } = useHost();
  const { t, language } = useWording();
  const send = useSend();
  const { attempt, busy } = useAttempt();

  async function continueWith(provider: Provider): Promise<void> {
    const credential = await providers.requestCredential(provider).catch(() => {
      throw new Refusal('invalid_token', 'The provider failed.');
    });
    if (!credential) return;
    await send(signIn(credential, language));
    // Going back while we waited cancelled what they set out to do.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    afterSignIn.current?.();
  }

  return (
    <Page title={t('signIn.title')}>
      <View style={styles.pitch}>
        <SpanMark state="up" tone="accent" size={72} />
        <Copy type="display" role="heading">
          {t('signIn.pitch')}
        </Copy>
        {REASONS.map(({ name, icon }) => (
          <Row key={name} gap="m">
            <Glyph icon={icon} />
            <Copy>{t(`signIn.reasons.${name}`)}</Copy>
          </Row>
        ))}
      </View>
      {providerSchema.options.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          disabled={busy}
          onPress={() => attempt(() => continueWith(provider))}
        />
      ))}
      {busy ? (
        <ActivityIndicator aria-label={t('common.loading')} />
      ) : (
        <Copy type="caption" ink="secondary" centred>
          {t('signIn.free')}
        </Copy>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.l,
    paddingBottom: SPACE.l,
  },
});
