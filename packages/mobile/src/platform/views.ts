// The views that the host draws: a map, a video stream and a time picker.

import type { Language, Position } from '@spanlight/shared';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

export interface MapMarker extends Position {
  id: string;
  /** Drawn centred on the position. */
  view: ReactElement;
}

/** Fills its parent, north up. It never shows the user's own position. */
export interface RadarMapProps {
  /** The positions that the first view must hold. */
  frame: Position[];
  channel: Position[];
  channelColor: string;
  markers: MapMarker[];
  dark: boolean;
}

/** Fills its parent, muted. */
export interface StreamProps {
  url: string;
  onPlaying(): void;
  /** The picture has stopped, and may start again. */
  onStalled(): void;
  onFailed(): void;
}

/** An inline control, at least 44 points high, that shows and edits "HH:mm". */
export interface TimePickerProps {
  value: string;
  label: string;
  language: Language;
  dark: boolean;
  textStyle: TextStyle;
  onChange(value: string): void;
}
