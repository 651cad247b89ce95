// Spacing, corners, sizes and type.

import { StyleSheet } from 'react-native';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, gutter: 20 };
export const RADIUS = { pill: 10, card: 14, sheet: 22 };
export const SIZE = { target: 44, button: 50, icon: 22, smallIcon: 16 };

export const FONT = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPE = StyleSheet.create({
  display: {
    fontFamily: FONT.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.7,
  },
  title: {
    fontFamily: FONT.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: FONT.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  strong: {
    fontFamily: FONT.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: {
    fontFamily: FONT.regular,
    fontSize: 16,
    lineHeight: 23,
    letterSpacing: -0.1,
  },
  label: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: FONT.medium, fontSize: 11, lineHeight: 14 },
});
