// Raises per day. A day that we did not watch is a dashed outline, so it can't
// be taken for a day without raises.

import { dayOf, type RaiseDay } from '@spanlight/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { useWording } from '../../hooks/useWording';
import { TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Legend from '../kit/Legend';

const AXIS_WIDTH = 26;
const BAR_SHARE = 0.7;
const SECTIONS = 4;
const LABEL_WIDTH = 40;

/** Below this share, a day's count would mislead. */
const WELL_WATCHED = 0.8;

export default function RaiseBars({
  days,
}: {
  days: RaiseDay[];
}): ReactElement {
  const { t, shortDay, date, raises: raisesInWords } = useWording();
  const { ink, rule, inset, switchOff } = usePalette();
  const [width, setWidth] = useState(0);
  const slot = (width - AXIS_WIDTH) / days.length;
  const top =
    SECTIONS *
    Math.max(1, Math.ceil(Math.max(...days.map(day => day.raises)) / SECTIONS));
  const outline: ViewStyle = {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: switchOff,
  };

  const isPartial = (day: RaiseDay): boolean => day.watchedShare < WELL_WATCHED;
  const isUnwatched = (day: RaiseDay): boolean =>
    isPartial(day) && day.raises === 0;

  function bar(day: RaiseDay): barDataItem {
    if (isUnwatched(day))
      return { value: top, frontColor: inset, barStyle: outline };
    return {
      value: day.raises,
      frontColor: isPartial(day) ? switchOff : ink.accent,
    };
  }

  function spoken(day: RaiseDay): string {
    return `${date(day.date)}: ${isUnwatched(day) ? t('history.unwatched') : raisesInWords(day.raises)}`;
  }

  function label({ date: day }: RaiseDay, index: number): string {
    if (days.length <= 7) return shortDay(dayOf(day));
    return (days.length - 1 - index) % 5 === 0
      ? String(Number(day.slice(-2)))
      : '';
  }

  return (
    <View
      accessible
      role="img"
      aria-label={days.map(spoken).join('. ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <BarChart
            key={days.length}
            data={days.map(bar)}
            height={140}
            width={width - AXIS_WIDTH}
            barWidth={slot * BAR_SHARE}
            spacing={slot * (1 - BAR_SHARE)}
            initialSpacing={0}
            endSpacing={0}
            maxValue={top}
            noOfSections={SECTIONS}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={{ ...TYPE.axis, color: ink.secondary }}
            xAxisColor={switchOff}
            rulesColor={rule}
            rulesType="solid"
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={styles.labels}>
        {days.map((day, index) => (
          <Copy
            key={day.date}
            type="axis"
            ink="secondary"
            centred
            style={[
              styles.label,
              { left: AXIS_WIDTH + slot * (index + BAR_SHARE / 2) },
            ]}
          >
            {label(day, index)}
          </Copy>
        ))}
      </View>
      <Legend
        keys={[
          days.some(isUnwatched) && {
            label: t('history.unwatched'),
            swatch: { ...outline, backgroundColor: inset },
          },
          days.some(day => isPartial(day) && day.raises > 0) && {
            label: t('history.partial'),
            swatch: { backgroundColor: switchOff },
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: 160, overflow: 'hidden' },
  labels: { height: 18 },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
