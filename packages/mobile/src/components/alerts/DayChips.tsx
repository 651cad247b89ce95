// Monday to Sunday, each on or off.

import { dayInWords } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MONDAY_FIRST } from '../../helpers/wording';
import { useWording } from '../../hooks/useWording';
import { RADIUS, SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';
import Tap from '../kit/Tap';

interface DayChipsProps {
  days: number[];
  onChange(days: number[]): void;
}

export default function DayChips({
  days,
  onChange,
}: DayChipsProps): ReactElement {
  const { language, shortDay } = useWording();
  const { action, inset } = usePalette();
  return (
    <View style={styles.week}>
      {MONDAY_FIRST.map(day => {
        const on = days.includes(day);
        return (
          <Tap
            key={day}
            role="checkbox"
            aria-checked={on}
            aria-label={dayInWords(day, language)}
            onPress={() =>
              onChange(
                on ? days.filter(other => other !== day) : [...days, day].sort()
              )
            }
            style={styles.target}
          >
            <View
              style={[styles.chip, { backgroundColor: on ? action : inset }]}
            >
              <Copy type="axis" ink={on ? 'onAction' : 'secondary'} centred>
                {shortDay(day)}
              </Copy>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the weekend moves to a second line, to stay thumb-sized.
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  target: { width: '14.28%', minWidth: SIZE.target, padding: 2 },
  chip: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.pill },
});
