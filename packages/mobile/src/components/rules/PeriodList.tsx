// Windows or timetables in words. Those that share their days and conditions
// are told together.

import {
  capitalised,
  conditionsInWords,
  daysInWords,
  openingMinutesInWords,
  rangeInWords,
  type Period,
} from '@spanlight/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Copy from '../kit/Copy';

interface PeriodListProps {
  periods: (Period & { minutes?: number[] })[];
}

export default function PeriodList({ periods }: PeriodListProps): ReactElement {
  const { t, language } = useWording();
  if (periods.length === 0)
    return <Copy ink="secondary">{t('rules.noWindows')}</Copy>;

  const when = (period: Period): string =>
    [daysInWords(period.days, language), conditionsInWords(period, language)]
      .filter(Boolean)
      .join(', ');

  return (
    <>
      {[...new Set(periods.map(when))].map(heading => (
        <View key={heading} accessible>
          <Copy type="caption" ink="secondary">
            {capitalised(heading)}
          </Copy>
          {periods
            .filter(period => when(period) === heading)
            .map(period => (
              <Copy key={period.start}>
                {capitalised(rangeInWords(period, language))}
                {period.minutes &&
                  t('rules.atMinutes', {
                    minutes: openingMinutesInWords(period.minutes, language),
                  })}
              </Copy>
            ))}
        </View>
      ))}
    </>
  );
}
