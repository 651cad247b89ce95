// How much longer a raise may last, on the hero. Pro only.

import type { Prediction } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Copy from '../kit/Copy';

export default function BackDownLine({
  prediction,
}: {
  prediction: Prediction;
}): ReactElement {
  const { t, length } = useWording();
  const minutes = prediction.backDownInMin;
  if (minutes === null) {
    return (
      <Copy type="caption" ink="secondary" centred>
        {t('pro.noBackDown')}
      </Copy>
    );
  }
  return (
    <View>
      <Copy type="strong" centred ticking>
        {t('pro.backDown', { time: length(minutes) })}
      </Copy>
      <Copy type="caption" ink="secondary" centred>
        {t('common.disclaimer')}
      </Copy>
    </View>
  );
}
