import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 28, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 22, fontWeight: '800', letterSpacing: -0.3 },
  header: { fontSize: 17, fontWeight: '600' },
  title: { fontSize: 15.5, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  bodySmall: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, fontWeight: '600', lineHeight: 18 },
  caption: { fontSize: 12.5, lineHeight: 18 },
  sectionLabel: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
