// iOS's compact time control, which opens its wheels when tapped.

import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerProps } from '../../views';
import { fromPickerDate, PICKER_ZONE, toPickerDate } from './pickerTime';

export default function ClockPicker({
  value,
  label,
  language,
  dark,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={toPickerDate(value)}
      timeZoneName={PICKER_ZONE}
      locale={`${language}-US`}
      themeVariant={dark ? 'dark' : 'light'}
      accessibilityLabel={label}
      style={styles.control}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
    />
  );
}

const styles = StyleSheet.create({
  control: { minHeight: 44, alignSelf: 'center' },
});
