import { Pressable, View } from 'react-native';

import { radius, shadows, sizes, spacing } from '@/constants/theme';

import type { Option } from './Field';
import { Text } from './Text';
import { createStylesHook } from './theming';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isSelected && styles.selected,
              option.disabled && styles.disabled,
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ palette, tones }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.control + 2,
    backgroundColor: tones.gray.tint,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: { backgroundColor: palette.raised, boxShadow: shadows.raised },
  pressed: { backgroundColor: palette.pressed },
  disabled: { opacity: 0.45 },
}));
