/** Colours drawn over video or in the logo, which do not follow the theme. */
const FIXED_COLORS = {
  videoBackground: '#000000',
  overlay: '#0B1220CC',
  overlayPanel: '#0B1220E0',
  overlayControl: '#FFFFFF29',
  onOverlay: '#FFFFFF',
  onOverlayMuted: '#CBD5E1',
  recording: '#DC2626',
  brand: '#0A6FA8',
  brandAccent: '#F4C24B',
  onBrand: '#FFFFFF',
  toggleThumb: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  primary: '#0A6FA8',
  onPrimary: '#FFFFFF',
  success: '#15803D',
  warning: '#B45309',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  speeding: '#7C3AED',
  phoneMotion: '#0F766E',
  neutral: '#64748B',
  toggleTrack: '#CBD5E1',
  scrim: '#0F172A80',
  shadow: '#0F172A29',
  primaryShadow: '#0A6FA840',
  mapBackground: '#EEF2F6',
  mapGrid: '#D9E1EB',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0B1220',
  surface: '#151E2E',
  border: '#263247',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  primary: '#4CB8F0',
  onPrimary: '#06263A',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  onDanger: '#2A0707',
  speeding: '#A78BFA',
  phoneMotion: '#2DD4BF',
  neutral: '#94A3B8',
  toggleTrack: '#3B4A63',
  scrim: '#000000A6',
  shadow: '#00000080',
  primaryShadow: '#4CB8F026',
  mapBackground: '#1A2436',
  mapGrid: '#2A3850',
};

/** Text colours for tinted backgrounds, where most light accents fall below a contrast of 4.5. */
export const LIGHT_TINT_TEXT_COLORS = {
  primary: '#09669B',
  success: '#166534',
  warning: '#9A4509',
  danger: '#B91C1C',
  speeding: '#6D28D9',
  phoneMotion: '#115E59',
  neutral: '#475569',
};

/** An accent colour token that also has a tint. */
export type Tone = keyof typeof LIGHT_TINT_TEXT_COLORS;

/** An area as large as a banner looks grey when an 11% tint lies over the slate background. */
export const LIGHT_BANNER_COLORS: Record<Tone, string> = {
  primary: '#EAF6FD',
  success: '#F0FDF4',
  warning: '#FFF6E5',
  danger: '#FEF2F2',
  speeding: '#F5F3FF',
  phoneMotion: '#F0FDFA',
  neutral: '#F1F5F9',
};
