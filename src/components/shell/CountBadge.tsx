import { StyleSheet, View } from 'react-native';

import { Text, useAppTheme } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  isUrgent?: boolean;
}

const formatCount = (count: number) =>
  count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count;

export function CountBadge({ count, isUrgent = false }: CountBadgeProps) {
  const { tones } = useAppTheme();
  if (count === 0) return null;
  const tone = isUrgent ? 'red' : 'gray';
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.4}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

/** A smaller badge at the top right corner of an icon that is centered in the parent. */
export function IconBadge({ count, isUrgent = false }: CountBadgeProps) {
  const { tones } = useAppTheme();
  if (count === 0) return null;
  return (
    <View style={styles.corner}>
      <View style={styles.iconOffset} />
      <View style={[styles.iconBadge, { backgroundColor: tones[isUrgent ? 'red' : 'gray'].band }]}>
        <Text
          variant="caption"
          color="onBand"
          allowFontScaling={false}
          style={styles.iconBadgeText}
        >
          {formatCount(count)}
        </Text>
      </View>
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
  corner: { position: 'absolute', top: -5, left: '50%', right: 0, flexDirection: 'row' },
  // It shrinks so that "99+" stays inside a narrow tab.
  iconOffset: { width: 10, flexShrink: 1 },
  iconBadge: {
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  iconBadgeText: { fontSize: 11, lineHeight: 16 },
});
