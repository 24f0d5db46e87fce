import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Field, type FieldProps, type Option } from './Field';
import { FilterChip } from './FilterChip';

export interface ChipGroupProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipGroupProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            role="radio"
            label={option.label}
            disabled={option.disabled}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

interface MultiChipGroupProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChipGroup<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: MultiChipGroupProps<Value>) {
  function toggleValue(toggledValue: Value) {
    onChange(
      value.includes(toggledValue)
        ? value.filter((item) => item !== toggledValue)
        : [...value, toggledValue],
    );
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <FilterChip
            key={option.value}
            role="checkbox"
            label={option.label}
            disabled={option.disabled}
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
