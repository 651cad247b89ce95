// A time that opens Android's clock dialog when tapped.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { minuteInWords, toMinute } from '@spanlight/shared';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { TimePickerProps } from '../../views';
import { fromPickerDate, PICKER_ZONE, toPickerDate } from './pickerTime';

export default function ClockPicker({
  value,
  label,
  language,
  textStyle,
  onChange,
}: TimePickerProps): ReactElement {
  const text = minuteInWords(toMinute(value), language);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: false,
      value: toPickerDate(value),
      timeZoneName: PICKER_ZONE,
      onValueChange: (_event, date) => onChange(fromPickerDate(date)),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text }}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
      onPress={openDialog}
    >
      <Text style={textStyle}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
