// Every colour, for the system's light and dark settings.

import { useColorScheme } from 'react-native';

/** A meaning. Each has a colour for text, and a tint for the ground behind it. */
export type Tone = 'flowing' | 'stopped' | 'unknown' | 'caution' | 'accent';

const DAY = {
  isDark: false,
  page: '#FCFCFC',
  inset: '#F2F2F7',
  card: '#FFFFFF',
  line: '#E5E5E5',
  /** A line that has to show on a card. */
  rule: '#E5E5E5',
  action: '#0761E0',
  danger: '#C4211A',
  switchOff: '#8E8E93',
  toast: '#2C2C2E',
  water: '#C7DFFA',
  ink: {
    primary: '#1C1C1E',
    secondary: '#636366',
    onAction: '#FFFFFF',
    accent: '#0761E0',
    flowing: '#1B7334',
    stopped: '#C4211A',
    unknown: '#636366',
    caution: '#8A5200',
  },
  tint: {
    accent: '#EAF2FE',
    flowing: '#E7F6EB',
    stopped: '#FDECEA',
    unknown: '#F2F2F7',
    caution: '#FFF4DC',
  },
};

export type Palette = typeof DAY;
export type Ink = keyof Palette['ink'];

const NIGHT: Palette = {
  ...DAY,
  isDark: true,
  page: '#1C1C1E',
  inset: '#2C2C2E',
  card: '#3A3A3C',
  line: '#38383A',
  rule: '#545458',
  toast: '#545458',
  water: '#27486B',
  ink: {
    primary: '#FFFFFF',
    secondary: '#B8B8BD',
    onAction: '#FFFFFF',
    accent: '#6CB4FF',
    flowing: '#30D158',
    stopped: '#FF8A80',
    unknown: '#AEAEB2',
    caution: '#FFD60A',
  },
  tint: {
    accent: '#17304D',
    flowing: '#15301D',
    stopped: '#431F1D',
    unknown: '#2C2C2E',
    caution: '#38300E',
  },
};

/** As each provider's brand rules ask. */
export const BRAND = {
  apple: { ground: '#000000', text: '#FFFFFF', edge: '#000000' },
  appleOnDark: { ground: '#FFFFFF', text: '#000000', edge: '#FFFFFF' },
  google: { ground: '#FFFFFF', text: '#1F1F1F', edge: '#747775' },
  facebook: { ground: '#0866FF', text: '#FFFFFF', edge: '#0866FF' },
  googleMark: {
    red: '#EA4335',
    yellow: '#FBBC05',
    green: '#34A853',
    blue: '#4285F4',
  },
};

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? NIGHT : DAY;
}
