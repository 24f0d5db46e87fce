import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theming';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  hasMenu = false,
  role = 'button',
  disabled = false,
  accessibilityLabel = label,
}: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'section' : 'muted';
  const selectionState =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  // The pressable is taller than the visible pill to reach the minimum touch target.
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionState}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[styles.pill, isSelected && styles.selected, pressed && styles.pressed]}>
          {isSelected && !hasMenu && <Icon name="checkmark" size={16} color={color} />}
          <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
        </View>
      )}
    </Pressable>
  );
}

/** One horizontally scrolling line of filter chips. */
export function FilterBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: section.accent, backgroundColor: section.tint },
  pressed: { backgroundColor: section.soft },
  disabled: { opacity: 0.45 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
