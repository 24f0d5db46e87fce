import { StyleSheet, View } from 'react-native';

import { Text, useAppTheme } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  isUrgent?: boolean;
  /** Pins a smaller badge to the top right corner of an icon. */
  isOverlay?: boolean;
}

export function CountBadge({ count, isUrgent = false, isOverlay = false }: CountBadgeProps) {
  const { tones } = useAppTheme();
  if (count === 0) return null;
  const tone = isUrgent ? 'red' : 'gray';
  const backgroundColor = isOverlay ? tones[tone].band : tones[tone].soft;
  return (
    <View style={[styles.badge, isOverlay && styles.overlay, { backgroundColor }]}>
      <Text
        variant="caption"
        color={isOverlay ? 'onBand' : tone}
        maxFontSizeMultiplier={isOverlay ? 1 : 1.4}
        style={isOverlay && styles.overlayText}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  overlay: {
    position: 'absolute',
    top: -spacing.xs,
    left: '52%',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
  overlayText: { fontSize: 11 },
});
