import { StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { fontFamilies, typography, type AppTheme, type Tone } from '@/constants/theme';

import { useAppTheme } from './theming';

export type ContentColor = 'text' | 'muted' | 'secondary' | 'section' | 'onBand' | Tone;

export function getContentColor(
  { palette, section, tones }: AppTheme,
  color: ContentColor,
): string {
  switch (color) {
    case 'text':
      return palette.text;
    case 'muted':
      return palette.textMuted;
    case 'secondary':
      return palette.textSecondary;
    case 'onBand':
      return palette.onBand;
    case 'section':
      return section.accent;
    default:
      return tones[color].accent;
  }
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  weight?: keyof typeof fontFamilies;
  align?: TextStyle['textAlign'];
  /** Uses digits of equal width, for columns of numbers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'secondary' : 'text',
  weight,
  align,
  isTabular = false,
  style,
  children,
  ...textProps
}: TextProps) {
  const theme = useAppTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: getContentColor(theme, color) },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
