// The answer, large: the state and how long it has lasted.

import type { Bridge } from '@spanlight/shared';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { StatusLook } from '../../helpers/statusLook';
import { statusWords } from '../../helpers/statusWords';
import { useWording } from '../../hooks/useWording';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import { TriangleAlert } from '../kit/icons';
import Pill from '../kit/Pill';
import MovingSpan from '../status/MovingSpan';

interface StatusHeroProps extends PropsWithChildren {
  bridge: Bridge;
  look: StatusLook;
  /** Takes all the room that the screen has left. */
  filling: boolean;
}

export default function StatusHero({
  bridge,
  look,
  filling,
  children,
}: StatusHeroProps): ReactElement {
  const backgroundColor = usePalette().tint[look.tone];
  const words = statusWords(bridge, look, useWording());

  const news = `${bridge.name}: ${[words.label, ...words.cautions].join(', ')}`;
  const announced = useRef(news);
  useEffect(() => {
    if (announced.current !== news)
      AccessibilityInfo.announceForAccessibility(news);
    announced.current = news;
  }, [news]);

  return (
    <View
      testID="hero"
      style={[styles.hero, { backgroundColor }, filling && styles.filling]}
    >
      <MovingSpan state={look.state} tone={look.tone} scale={filling ? 4 : 2} />
      <Copy type="display" role="status" ink={look.tone} centred>
        {words.label}
      </Copy>
      <Copy type={look.state === 'unknown' ? 'body' : 'title'} centred ticking>
        {words.detail}
      </Copy>
      {words.cautions.map(caution => (
        <Pill
          key={caution}
          icon={TriangleAlert}
          tone="caution"
          label={caution}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: RADIUS.sheet,
    padding: SPACE.m,
    paddingBottom: SPACE.xl,
  },
  filling: { flexGrow: 1 },
});
