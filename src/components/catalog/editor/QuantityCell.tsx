import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAppTheme } from '@/components/ui';
import { useInputStyles } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';

import { useProductFormContext } from './useProductForm';
import { useStockTableStyles } from './useStockTableStyles';

export type OpeningStockPath = `variants.${number}.stockLevels.${number}`;

interface QuantityCellProps {
  name: `${OpeningStockPath}.${'openingQuantity' | 'reorderThreshold'}`;
  /** The accessible name. The table's header is the visible label. */
  label: string;
}

export function QuantityCell({ name, label }: QuantityCellProps) {
  const { palette } = useAppTheme();
  const inputStyles = useInputStyles();
  const columns = useStockTableStyles();
  const { control } = useProductFormContext();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        fieldState.invalid && inputStyles.invalid,
        columns.figure,
      ]}
    >
      <TextInput
        ref={(input) => field.ref(input)}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder="0"
        placeholderTextColor={palette.textSecondary}
        inputMode="numeric"
        returnKeyType="done"
        maxFontSizeMultiplier={1.5}
        style={[inputStyles.input, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ input: { paddingHorizontal: spacing.sm, textAlign: 'right' } });
