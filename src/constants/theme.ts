import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export type Tone = 'blue' | 'green' | 'amber' | 'indigo' | 'purple' | 'gray' | 'red';
export type SectionTone = Exclude<Tone, 'red'>;

export interface ToneColors {
  /** Header bands and filled buttons, always under white text. */
  band: string;
  /** Meters and charts; too light for text. */
  bright: string;
  /** Background of selected rows, selected chips and banners. */
  tint: string;
  /** Background of badges and icon tiles. */
  soft: string;
  /** Text and icons on a card, `tint` or `soft`. */
  accent: string;
}

const lightTones: Record<Tone, ToneColors> = {
  blue: { band: '#2563EB', bright: '#3B82F6', tint: '#EFF6FF', soft: '#DBEAFE', accent: '#1D5BDE' },
  green: {
    band: '#047857',
    bright: '#10B981',
    tint: '#ECFDF5',
    soft: '#D1FAE5',
    accent: '#047857',
  },
  amber: {
    band: '#B45309',
    bright: '#F59E0B',
    tint: '#FFFBEB',
    soft: '#FEF3C7',
    accent: '#B45309',
  },
  indigo: {
    band: '#4F46E5',
    bright: '#6366F1',
    tint: '#EEF2FF',
    soft: '#E0E7FF',
    accent: '#4F46E5',
  },
  purple: {
    band: '#7C3AED',
    bright: '#8B5CF6',
    tint: '#F5F3FF',
    soft: '#EDE9FE',
    accent: '#7C3AED',
  },
  gray: { band: '#4B5563', bright: '#9CA3AF', tint: '#F3F4F6', soft: '#F3F4F6', accent: '#4B5563' },
  red: { band: '#B91C1C', bright: '#EF4444', tint: '#FEF2F2', soft: '#FEE2E2', accent: '#B91C1C' },
};

const darkTones: Record<Tone, ToneColors> = {
  blue: { ...lightTones.blue, tint: '#1E3252', soft: '#1E3A6B', accent: '#93C5FD' },
  green: { ...lightTones.green, tint: '#173A3A', soft: '#0F4A3F', accent: '#6EE7B7' },
  amber: { ...lightTones.amber, tint: '#38322A', soft: '#523C1C', accent: '#FCD34D' },
  indigo: { ...lightTones.indigo, tint: '#282F57', soft: '#313572', accent: '#A5B4FC' },
  purple: { ...lightTones.purple, tint: '#302C55', soft: '#3F2F72', accent: '#C4B5FD' },
  gray: { ...lightTones.gray, tint: '#2B3544', soft: '#374151', accent: '#D1D5DB' },
  red: { ...lightTones.red, tint: '#3D2833', soft: '#582730', accent: '#FCA5A5' },
};

const lightPalette = {
  background: '#F9FAFB',
  card: '#FFFFFF',
  /** A recessed area inside a card. */
  inset: '#F9FAFB',
  text: '#1F2937',
  /** Control labels, and secondary text on a tint, where `textSecondary` is under 4.5:1. */
  textMuted: '#4B5563',
  textSecondary: '#6B7280',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  divider: '#F3F4F6',
  raised: '#FFFFFF',
  inverse: '#1F2937',
  onBand: '#FFFFFF',
  bandControl: 'rgba(0, 0, 0, 0.16)',
  pressed: 'rgba(17, 24, 39, 0.1)',
  scrim: 'rgba(17, 24, 39, 0.55)',
};

const darkPalette: typeof lightPalette = {
  ...lightPalette,
  background: '#111827',
  card: '#1F2937',
  inset: '#18212F',
  text: '#F9FAFB',
  textMuted: '#D1D5DB',
  textSecondary: '#9CA3AF',
  border: '#374151',
  controlBorder: '#4B5563',
  divider: '#2B3544',
  raised: '#4B5563',
  inverse: '#374151',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;
export const sizes = { control: 48, touchTarget: 44, tabBar: 56, form: 720 } as const;
export const breakpoints = { medium: 600, expanded: 900 } as const;
export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.06)',
  raised: '0 1px 3px rgba(17, 24, 39, 0.18)',
  floating: '0 8px 24px rgba(17, 24, 39, 0.24)',
} as const;

// Android ignores fontWeight for a bundled font, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, ...tabularDigits },
  figureLarge: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, ...tabularDigits },
} satisfies Record<string, TextStyle>;

export interface AppTheme extends MD3Theme {
  palette: typeof lightPalette;
  tones: Record<Tone, ToneColors>;
  sectionTone: SectionTone;
  section: ToneColors;
}

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

function buildTheme(isDark: boolean, sectionTone: SectionTone): AppTheme {
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? darkPalette : lightPalette;
  const tones = isDark ? darkTones : lightTones;
  const section = tones[sectionTone];
  return {
    ...paperTheme,
    palette,
    tones,
    sectionTone,
    section,
    // The calendar draws its days in bodySmall and its months in titleSmall.
    fonts: {
      ...paperFonts,
      bodySmall: { ...paperFonts.bodySmall, ...typography.body },
      titleSmall: { ...paperFonts.titleSmall, ...typography.bodyStrong },
    },
    colors: {
      ...paperTheme.colors,
      primary: section.band,
      onPrimary: palette.onBand,
      primaryContainer: section.soft,
      onPrimaryContainer: section.accent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.textMuted,
      outline: palette.controlBorder,
      outlineVariant: palette.divider,
      error: tones.red.accent,
      backdrop: palette.scrim,
      elevation: { ...paperTheme.colors.elevation, level3: palette.card },
    },
  };
}

const themeCache = new Map<string, AppTheme>();

/** Returns the same object for the same arguments, so that style sheets can be cached per theme. */
export function getTheme(isDark: boolean, sectionTone: SectionTone): AppTheme {
  const cacheKey = `${isDark}:${sectionTone}`;
  const theme = themeCache.get(cacheKey) ?? buildTheme(isDark, sectionTone);
  themeCache.set(cacheKey, theme);
  return theme;
}
