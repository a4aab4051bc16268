export const LIGHT_COLORS = {
  brand: '#1E40AF',
  brandTint: '#EFF6FF',
  /** Text and icons on `brand` or `danger`. */
  onBrand: '#FFFFFF',
  accent: '#F59E0B',
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  /** The outline of a field or a switch, with 3:1 contrast. */
  controlBorder: '#7C8BA1',
  text: '#0F172A',
  textSecondary: '#475569',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  scrim: 'rgba(15, 23, 42, 0.6)',
  /** The backdrop of photos and videos, and the text and icons on it or on `scrim`. */
  media: '#000000',
  onMedia: '#FFFFFF',
  /** Bars and badges over a photo. `onMedia` keeps 4.5:1 contrast on it over a white photo. */
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

/** The colors that have a matching `<tone>Tint` background. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger';

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  brand: '#60A5FA',
  brandTint: '#1E3A5F',
  onBrand: '#0F172A',
  accent: '#FBBF24',
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  controlBorder: '#64748B',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  success: '#4ADE80',
  successTint: '#12372A',
  warning: '#FCD34D',
  warningTint: '#422F0B',
  danger: '#FCA5A5',
  dangerTint: '#4C1D24',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADII = { sm: 6, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const TEXT_VARIANTS = {
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800' },
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CARD_SHADOW = '0 2px 8px rgba(15, 23, 42, 0.07)';
