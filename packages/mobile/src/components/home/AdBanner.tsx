// The operator's own banner, or else one for Pro. It has a place of its own
// under the list, so it never covers a status, and it tracks nobody.

import { MINUTE } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { useRoutes } from '../../navigation/routes';
import { useAdsQuery } from '../../services/offers';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Glyph from '../kit/Glyph';
import { ChevronRight, ExternalLink } from '../kit/icons';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Tap from '../kit/Tap';

export default function AdBanner(): ReactElement {
  const { t, language } = useWording();
  const routes = useRoutes();
  const borderColor = usePalette().line;
  const { data: ads = [] } = useAdsQuery();
  const ad = ads[(useStored(thisMinute) / MINUTE) % ads.length];

  return (
    <Tap
      testID="ad"
      onPress={() =>
        ad ? Linking.openURL(ad.url) : routes.navigate('Paywall')
      }
      style={[styles.banner, { borderColor }]}
    >
      <Row gap="m">
        <Pill label={t('ad.mark')} />
        <View style={styles.words}>
          <Copy type="label" maxFontSizeMultiplier={1.2}>
            {ad?.sponsor ?? t('pro.name')}
          </Copy>
          <Copy type="caption" ink="secondary" maxFontSizeMultiplier={1.2}>
            {ad?.text[language] ?? t('ad.pro')}
          </Copy>
        </View>
        <Glyph
          icon={ad ? ExternalLink : ChevronRight}
          ink="secondary"
          size={18}
        />
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderTopWidth: 1,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.s,
  },
  words: { flex: 1 },
});
