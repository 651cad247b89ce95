// The next seven days, with windows and timetables drawn where they apply.

import {
  addDays,
  appliesOn,
  dayOf,
  localTime,
  toMinute,
  type Bridge,
  type Period,
} from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Legend from '../kit/Legend';
import Row from '../kit/Row';
import DayStrip, { type Stretch } from '../status/DayStrip';
import HourAxis from '../status/HourAxis';

export default function WeekStrip({
  bridge,
}: {
  bridge: Bridge;
}): ReactElement {
  const { t, shortDay } = useWording();
  const color = usePalette().ink.accent;
  const today = localTime(useStored(thisMinute), bridge.tz).date;
  const dates = Array.from({ length: 7 }, (_, ahead) => addDays(today, ahead));

  function stretches(
    periods: Period[],
    date: string,
    thin: boolean
  ): Stretch[] {
    return periods
      .filter(period => appliesOn(period, { date, day: dayOf(date) }))
      .map(({ start, end }) => ({
        from: toMinute(start),
        to: toMinute(end),
        color,
        thin,
      }));
  }

  return (
    <View aria-hidden style={styles.week}>
      {dates.map(date => (
        <Row key={date}>
          <Copy
            type="axis"
            ink={date === today ? 'primary' : 'secondary'}
            style={styles.day}
          >
            {date === today ? t('common.today') : shortDay(dayOf(date))}
          </Copy>
          <DayStrip
            stretches={[
              ...stretches(bridge.scheduledOpenings, date, true),
              ...stretches(bridge.noRaiseWindows, date, false),
            ]}
          />
        </Row>
      ))}
      <Row>
        <View style={styles.day} />
        <HourAxis />
      </Row>
      <Legend
        keys={[
          {
            label: t('rules.window'),
            swatch: { height: 14, backgroundColor: color },
          },
          bridge.scheduledOpenings.length > 0 && {
            label: t('rules.timetable'),
            swatch: { height: 4, backgroundColor: color },
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACE.xs },
  day: { width: 40 },
});
