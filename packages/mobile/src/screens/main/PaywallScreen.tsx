// What Pro gives, what it costs, and the way to start or restore it.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import Banner from '../../components/kit/Banner';
import Button from '../../components/kit/Button';
import Card from '../../components/kit/Card';
import Copy from '../../components/kit/Copy';
import FinePrint from '../../components/kit/FinePrint';
import Glyph from '../../components/kit/Glyph';
import { Info } from '../../components/kit/icons';
import Loaded from '../../components/kit/Loaded';
import Row from '../../components/kit/Row';
import Checkout from '../../components/pro/Checkout';
import {
  FEATURE_ICONS,
  shortfallOf,
  type Feature,
} from '../../components/pro/features';
import Page from '../../components/shell/Page';
import { useHost } from '../../context/host';
import { showToast } from '../../hooks/useAttempt';
import { usePurchase } from '../../hooks/usePurchase';
import { useWording } from '../../hooks/useWording';
import type { ScreenProps } from '../../navigation/routes';
import { useOffersQuery } from '../../services/offers';
import { useStored } from '../../store';
import { bridgeIn, isPro } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';

const TERMS_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export default function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const { billing } = useHost();
  const { t } = useWording();
  const { restore, busy } = usePurchase();
  const { id = '', then } = route.params ?? {};
  const bridge = useStored(state => bridgeIn(state, id));
  const offers = useOffersQuery();
  const focused = useIsFocused();
  const isDone = useStored(isPro) && focused;

  useEffect(() => {
    if (!isDone) return;
    showToast(t('paywall.welcome'));
    if (then) navigation.replace(then, { id });
    else navigation.goBack();
  }, [isDone, then, id, navigation, t]);

  return (
    <Page title={t('pro.name')}>
      <Copy type="display" role="heading">
        {t('paywall.pitch')}
      </Copy>
      <View style={styles.features}>
        {(Object.keys(FEATURE_ICONS) as Feature[]).map(feature => {
          const shortfall = bridge && shortfallOf(feature, bridge);
          return (
            <Row key={feature} accessible gap="m">
              <Glyph icon={FEATURE_ICONS[feature]} />
              <View style={styles.words}>
                <Copy type="strong">{t(`pro.features.${feature}.title`)}</Copy>
                <Copy type="caption" ink={shortfall ? 'caution' : 'secondary'}>
                  {t(shortfall ?? `pro.features.${feature}.text`)}
                </Copy>
              </View>
            </Row>
          );
        })}
      </View>
      {billing ? (
        <>
          <Card>
            <Loaded from={offers}>{data => <Checkout offers={data} />}</Loaded>
          </Card>
          <Row wrap>
            <Button
              grow
              weight="plain"
              label={t('paywall.restore')}
              busy={busy}
              onPress={restore}
            />
            <Button
              grow
              weight="plain"
              label={t('paywall.terms')}
              onPress={() => Linking.openURL(TERMS_URL)}
            />
            <Button
              grow
              weight="plain"
              label={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Row>
        </>
      ) : (
        <Banner icon={Info} tone="accent" text={t('paywall.noStore')} />
      )}
      <FinePrint text={t('common.disclaimer')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  features: { gap: SPACE.m, paddingVertical: SPACE.xs },
  words: { flex: 1 },
});
