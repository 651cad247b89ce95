// Pauses alerts for the rest of today, or until a day of the coming weeks.

import {
  addDays,
  dateInWords,
  dayOf,
  instantAt,
  localTime,
  toIso,
  type TimeZone,
} from '@spanlight/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MONDAY_FIRST } from '../../helpers/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useWording } from '../../hooks/useWording';
import { changeAccount } from '../../services/account';
import { useSend, useStored } from '../../store';
import { thisMinute } from '../../store/selectors';
import Button from '../kit/Button';
import Copy from '../kit/Copy';
import Sheet from '../kit/Sheet';
import Tap from '../kit/Tap';

const WEEKS_SHOWN = 6;

interface PauseSheetProps {
  /** Whose midnight ends the pause. */
  tz: TimeZone;
  onClose(): void;
}

export default function PauseSheet({
  tz,
  onClose,
}: PauseSheetProps): ReactElement {
  const { t, language, date, shortDay } = useWording();
  const send = useSend();
  const { attempt } = useAttempt();
  const today = localTime(useStored(thisMinute), tz).date;
  const tomorrow = addDays(today, 1);
  const monday = addDays(tomorrow, -MONDAY_FIRST.indexOf(dayOf(tomorrow)));
  const days = Array.from({ length: 7 * WEEKS_SHOWN }, (_, index) =>
    addDays(monday, index)
  );

  function resumeOn(day: string): void {
    onClose();
    attempt(() =>
      send(changeAccount({ alertsPausedUntil: toIso(instantAt(day, 0, tz)) }))
    );
  }

  return (
    <Sheet title={t('alerts.pause')} onClose={onClose}>
      <Button
        label={t('alerts.pauseToday')}
        onPress={() => resumeOn(tomorrow)}
      />
      <Copy ink="secondary">{t('alerts.pickDay')}</Copy>
      <View style={styles.calendar}>
        {MONDAY_FIRST.map(day => (
          <Copy
            key={day}
            aria-hidden
            type="axis"
            ink="secondary"
            centred
            style={styles.cell}
          >
            {shortDay(day)}
          </Copy>
        ))}
        {days.map(day =>
          day <= today ? (
            <View key={day} style={styles.cell} />
          ) : (
            <Tap
              key={day}
              aria-label={date(day)}
              onPress={() => resumeOn(day)}
              style={styles.cell}
            >
              {day.endsWith('-01') ? (
                <Copy type="axis" ink="accent" centred>
                  {dateInWords(day, language)}
                </Copy>
              ) : (
                <Copy ink="accent" centred ticking maxFontSizeMultiplier={1.4}>
                  {Number(day.slice(-2))}
                </Copy>
              )}
            </Tap>
          )
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
});
