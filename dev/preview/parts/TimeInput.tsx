// The browser's own time field.

import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../../packages/mobile/src/platform/views';

export default function TimeInput({
  value,
  label,
  textStyle,
  onChange,
}: TimePickerProps): ReactElement {
  const { fontFamily, fontSize, color } = textStyle;
  return (
    <input
      type="time"
      className="time-input"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ fontFamily, fontSize, color: String(color) }}
    />
  );
}
