// How much there is of each kind. Tapping a tile shows that kind.

import {
  flagViewSchema,
  type FlagPage,
  type FlagView,
} from '@spanlight/shared/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Tap from '../kit/Tap';

interface CountTilesProps {
  counts: FlagPage['counts'] | undefined;
  chosen: FlagView;
  onChoose(view: FlagView): void;
}

export default function CountTiles({
  counts,
  chosen,
  onChoose,
}: CountTilesProps): ReactElement {
  const { t } = useTranslation('admin');
  const { inset, tint, ink } = usePalette();
  const lit = { backgroundColor: tint.accent, borderColor: ink.accent };
  return (
    <View role="radiogroup" aria-label={t('flags')} style={styles.tiles}>
      {flagViewSchema.options.map(view => (
        <Tap
          key={view}
          role="radio"
          aria-checked={view === chosen}
          onPress={() => onChoose(view)}
          style={[
            styles.tile,
            view === chosen
              ? lit
              : { backgroundColor: inset, borderColor: inset },
          ]}
        >
          <Copy type="title" ticking>
            {counts?.[view] ?? '–'}
          </Copy>
          <Copy type="label" ink={view === chosen ? 'accent' : 'secondary'}>
            {t(`views.${view}`)}
          </Copy>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.m,
  },
});
