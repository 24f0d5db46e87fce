import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAppTheme } from './theming';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

const appearances = {
  error: { color: 'red', icon: 'alert-circle-outline' },
  warning: { color: 'amber', icon: 'warning-outline' },
  info: { color: 'blue', icon: 'information-circle-outline' },
  success: { color: 'green', icon: 'checkmark-circle-outline' },
} satisfies Record<string, { color: Tone; icon: IconName }>;

interface BannerProps {
  tone: keyof typeof appearances;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  tone,
  message,
  title,
  icon = appearances[tone].icon,
  action,
}: BannerProps) {
  const { tones } = useAppTheme();
  const { color } = appearances[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tones[color].tint }]}>
      <Icon name={icon} color={color} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.texts}
      >
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={color} align="center" style={styles.message}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    marginRight: -spacing.md,
    borderRadius: radius.control,
  },
});
