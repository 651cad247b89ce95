// Metro picks ClockPicker.ios.tsx or ClockPicker.android.tsx.

import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../views';

export default function ClockPicker(props: TimePickerProps): ReactElement;
