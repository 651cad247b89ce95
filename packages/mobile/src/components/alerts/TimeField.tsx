// A labelled time, edited with the host's own picker.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHost } from '../../context/host';
import { useWording } from '../../hooks/useWording';
import { RADIUS, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Copy from '../kit/Copy';

interface TimeFieldProps {
  label: string;
  value: string;
  isWrong?: boolean;
  onChange(value: string): void;
}

export default function TimeField({
  label,
  value,
  isWrong,
  onChange,
}: TimeFieldProps): ReactElement {
  const { TimePicker } = useHost();
  const { language } = useWording();
  const { ink, inset, isDark } = usePalette();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: inset, borderColor: isWrong ? ink.stopped : inset },
      ]}
    >
      <Copy aria-hidden type="label" ink="secondary">
        {label}
      </Copy>
      <TimePicker
        label={label}
        value={value}
        onChange={onChange}
        language={language}
        dark={isDark}
        textStyle={{ ...TYPE.strong, color: ink.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexBasis: 130,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.s,
  },
});
