import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '@/constants/theme';

import { Text } from './Text';
import { useAppTheme } from './theming';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }) {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
      <Text variant="caption" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
