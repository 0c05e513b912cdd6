import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

export type Tone = 'brand' | 'blue' | 'amber' | 'red' | 'violet' | 'neutral';

export interface ToneColors {
  /** Text and icons. Also the fill behind `colors.onTone`. */
  text: string;
  /** The soft background behind `text`. */
  tint: string;
  /** Stripes, dots and charts. Its contrast is too low for text. */
  accent: string;
}

const lightColors = {
  page: '#FFFFFF',
  card: '#F9FAFB',
  recessed: '#F3F4F6',
  /** The background of sheets and dialogs. */
  modal: '#FFFFFF',
  /** The background of toasts and other floating surfaces. */
  raised: '#FFFFFF',
  line: '#E5E7EB',
  text: '#111827',
  secondary: '#374151',
  faint: '#5F6775',
  onTone: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.52)',
};

const darkColors: typeof lightColors = {
  page: '#111827',
  card: '#1F2937',
  recessed: '#2B3646',
  modal: '#18212F',
  raised: '#2B3646',
  line: '#374151',
  text: '#F9FAFB',
  secondary: '#D1D5DB',
  faint: '#A3ABB8',
  onTone: '#0B1220',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

const lightTones: Record<Tone, ToneColors> = {
  brand: { text: '#007A3D', tint: '#E3F6EB', accent: '#00A950' },
  blue: { text: '#1D4ED8', tint: '#E4EDFE', accent: '#3B82F6' },
  amber: { text: '#9A4A06', tint: '#FEF1D6', accent: '#F59E0B' },
  red: { text: '#B91C1C', tint: '#FDE7E7', accent: '#EF4444' },
  violet: { text: '#6D28D9', tint: '#EFE9FE', accent: '#8B5CF6' },
  neutral: { text: lightColors.secondary, tint: lightColors.recessed, accent: '#9CA3AF' },
};

const darkTones: Record<Tone, ToneColors> = {
  brand: { ...lightTones.brand, text: '#3DD68C', tint: '#123B2C' },
  blue: { ...lightTones.blue, text: '#8AB4FF', tint: '#1B2F55' },
  amber: { ...lightTones.amber, text: '#FBBF24', tint: '#42300F' },
  red: { ...lightTones.red, text: '#FC9494', tint: '#4A1F26' },
  violet: { ...lightTones.violet, text: '#C4B5FD', tint: '#33265C' },
  neutral: { ...lightTones.neutral, text: darkColors.secondary, tint: darkColors.recessed },
};

const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  screenTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headerTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallMedium: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionMedium: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  meta: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  metaMedium: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  metaStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  identifier: { fontSize: 12, fontWeight: '700', letterSpacing: 0.6 },
  capitals: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  tinyStrong: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const metrics = {
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { badge: 6, control: 8, card: 12, dialog: 16, sheet: 20, pill: 999 },
  sizes: { touchTarget: 44, control: 48, chip: 32, stripe: 4, maxContentWidth: 640 },
  opacity: { pressed: 0.6, disabled: 0.4 },
  durationsMs: { enter: 200, exit: 150 },
};

export type AppTheme = typeof metrics & {
  scheme: ColorScheme;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; thumb: string; raised: string };
};

export const themes: Record<ColorScheme, AppTheme> = {
  light: {
    ...metrics,
    scheme: 'light',
    colors: lightColors,
    tones: lightTones,
    shadows: {
      card: '0 1px 2px rgba(17, 24, 39, 0.07)',
      thumb: '0 1px 3px rgba(17, 24, 39, 0.2)',
      raised: '0 4px 14px rgba(17, 24, 39, 0.14)',
    },
  },
  dark: {
    ...metrics,
    scheme: 'dark',
    colors: darkColors,
    tones: darkTones,
    shadows: {
      card: '0 1px 2px rgba(0, 0, 0, 0.2)',
      thumb: '0 1px 3px rgba(0, 0, 0, 0.3)',
      raised: '0 4px 14px rgba(0, 0, 0, 0.45)',
    },
  },
};
