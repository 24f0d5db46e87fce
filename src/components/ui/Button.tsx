import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { getContentColor, Text, type ContentColor } from './Text';
import { createStylesHook, useAppTheme } from './theming';
import { Touchable } from './Touchable';

const contentColors = {
  primary: 'onBand',
  secondary: 'text',
  text: 'section',
  danger: 'onBand',
  dangerOutline: 'red',
  header: 'section',
  headerTonal: 'onBand',
} satisfies Record<string, ContentColor>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentColors;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Lowers the height to the minimum touch target, for rows and card headers. */
  isCompact?: boolean;
  numberOfLines?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  isCompact = false,
  numberOfLines,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const theme = useAppTheme();
  const styles = useStyles();
  const color = contentColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getContentColor(theme, color)} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ palette, section, tones }) => ({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: section.band },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.controlBorder },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: tones.red.band },
  dangerOutline: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.controlBorder,
  },
  header: { minHeight: sizes.touchTarget, backgroundColor: palette.card },
  headerTonal: { minHeight: sizes.touchTarget, backgroundColor: palette.bandControl },
}));
