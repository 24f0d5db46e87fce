import { radius, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import type { ContentColor } from './Text';
import { createStylesHook } from './theming';
import { Touchable } from './Touchable';

const contentColors = {
  plain: 'muted',
  header: 'section',
  headerTonal: 'onBand',
} satisfies Record<string, ContentColor>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentColors;
  color?: ContentColor;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = contentColors[variant],
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  plain: { borderRadius: radius.pill },
  header: { borderRadius: radius.control, backgroundColor: palette.card },
  headerTonal: { borderRadius: radius.control, backgroundColor: palette.bandControl },
}));
