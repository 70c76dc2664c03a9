export const SPACING = { gutter: 20, card: 16, gap: 12, small: 8 } as const;

export const RADIUS = { card: 14, sheet: 24, pill: 999 } as const;

export const SIZE = {
  header: 52,
  control: 54,
  iconDisc: 40,
  touchTarget: 44,
  drivingTouchTarget: 64,
} as const;
