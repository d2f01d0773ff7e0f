import { StyleSheet } from 'react-native';

export const TYPE = StyleSheet.create({
  banner: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.2 },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  item: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  secondary: { fontSize: 12, lineHeight: 17 },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});

export const RADIUS = { field: 8, inset: 10, button: 14, card: 16, sheet: 24, round: 999 };

export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 44;
export const CONTENT_WIDTH = 1000;

export const SHADOW = {
  card: '0 2px 5px rgba(0, 0, 0, 0.04)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.15)',
  sheet: '0 -4px 10px rgba(0, 0, 0, 0.25)',
};
