// The best time to cross: raises by weekday and hour. Size carries the
// figure and an outline the no-raise windows, so it reads without colour.

import {
  dayInWords,
  isInSeason,
  localTime,
  toMinute,
  type Bridge,
  type WeekPattern,
} from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MONDAY_FIRST } from '../../helpers/wording';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Legend from '../kit/Legend';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const LARGEST_DOT = 14;

interface HeatMapProps {
  bridge: Bridge;
  pattern: WeekPattern;
}

export default function HeatMap({
  bridge,
  pattern,
}: HeatMapProps): ReactElement {
  const { t, language, shortDay, hour: hourInWords } = useWording();
  const { ink, inset } = usePalette();
  const today = localTime(useStored(thisMinute), bridge.tz);
  const rates = pattern.raisesPerHour.flat().filter(rate => rate !== null);
  if (rates.length === 0)
    return <Copy ink="secondary">{t('pro.littleHistory')}</Copy>;

  const busiest = Math.max(...rates, 0.1);
  const windows = bridge.noRaiseWindows.filter(window =>
    isInSeason(window, today)
  );
  const outlined: ViewStyle = { borderWidth: 1, borderColor: ink.primary };
  const rateAt = (day: number, hour: number): number | null =>
    pattern.raisesPerHour[day]?.[hour] ?? null;

  /** Whether a window covers at least half of that hour. */
  function inWindow(day: number, hour: number): boolean {
    return windows.some(
      ({ days, start, end }) =>
        days.includes(day) &&
        Math.min(toMinute(end), hour * 60 + 60) -
          Math.max(toMinute(start), hour * 60) >=
          30
    );
  }

  function dot(rate: number): ViewStyle {
    const size = LARGEST_DOT * Math.sqrt(rate / busiest);
    return {
      width: size,
      height: size,
      borderRadius: size,
      backgroundColor: ink.accent,
    };
  }

  function spoken(hour: number): string {
    const cells = MONDAY_FIRST.map(day =>
      [
        dayInWords(day, language),
        rateAt(day, hour)?.toFixed(1) ?? t('history.unwatched'),
        inWindow(day, hour) && t('rules.window'),
      ]
        .filter(Boolean)
        .join(' ')
    );
    return `${hourInWords(hour)}: ${cells.join(', ')}`;
  }

  return (
    <View testID="heat-map" style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.hour} />
        {MONDAY_FIRST.map(day => (
          <Copy
            key={day}
            type="axis"
            ink="secondary"
            centred
            style={styles.day}
          >
            {shortDay(day).slice(0, 2)}
          </Copy>
        ))}
      </View>
      {HOURS.map(hour => (
        <View
          key={hour}
          accessible
          role="img"
          aria-label={spoken(hour)}
          style={styles.row}
        >
          <Copy
            type="axis"
            ink="secondary"
            numberOfLines={1}
            style={styles.hour}
          >
            {hourInWords(hour)}
          </Copy>
          {MONDAY_FIRST.map(day => {
            const rate = rateAt(day, hour);
            return (
              <View
                key={day}
                style={[
                  styles.cell,
                  { backgroundColor: inset },
                  inWindow(day, hour) && outlined,
                ]}
              >
                {rate === null ? (
                  <Copy type="axis" ink="secondary">
                    ?
                  </Copy>
                ) : (
                  <View style={dot(rate)} />
                )}
              </View>
            );
          })}
        </View>
      ))}
      <Legend
        keys={[
          {
            label: t('history.perHour', { n: (busiest / 4).toFixed(1) }),
            swatch: dot(busiest / 4),
          },
          {
            label: t('history.perHour', { n: busiest.toFixed(1) }),
            swatch: dot(busiest),
          },
          windows.length > 0 && { label: t('rules.window'), swatch: outlined },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  hour: { width: 50 },
  day: { flex: 1 },
  cell: {
    flex: 1,
    height: 18,
    borderRadius: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
