// Expected activity and typical duration, each with the disclaimer.

import type { Prediction } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import Card from '../kit/Card';
import Copy from '../kit/Copy';
import Figures from '../kit/Figures';
import FinePrint from '../kit/FinePrint';

export default function EstimateCards({
  prediction,
}: {
  prediction: Prediction;
}): ReactElement {
  const { t, length, raiseLength } = useWording();
  const {
    last30Raises,
    next30Probability: chance,
    expectedInMin,
    typicalDurationSec,
  } = prediction;
  const figures = [
    {
      value: last30Raises,
      label: t(last30Raises === 1 ? 'pro.oneLast30' : 'pro.last30'),
    },
    ...(chance === null
      ? []
      : [{ value: `${Math.round(chance * 100)}%`, label: t('pro.next30') }]),
  ];

  return (
    <>
      <Card testID="activity" title={t('pro.features.activity.title')}>
        <Figures figures={figures} />
        {chance === null && (
          <Copy ink="secondary">{t('pro.littleHistory')}</Copy>
        )}
        {prediction.inNoRaiseWindow && (
          <Copy ink="secondary">{t('pro.inWindow')}</Copy>
        )}
        {expectedInMin !== null && (
          <Copy>{t('pro.likelyWithin', { time: length(expectedInMin) })}</Copy>
        )}
        <FinePrint text={t('common.disclaimer')} />
      </Card>
      <Card testID="duration" title={t('pro.features.duration.title')}>
        {typicalDurationSec === null ? (
          <Copy ink="secondary">{t('pro.littleHistory')}</Copy>
        ) : (
          <Figures
            figures={[
              {
                value: raiseLength(typicalDurationSec),
                label: t('pro.median'),
              },
            ]}
          />
        )}
        <FinePrint text={t('common.disclaimer')} />
      </Card>
    </>
  );
}
