import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createStylesHook, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { VariantSummary } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';

interface VariantOptionRowProps {
  variant: VariantSummary;
  detail: ReactNode;
  isSelected: boolean;
  isMultiSelect: boolean;
  onPress: () => void;
}

export function VariantOptionRow({
  variant,
  detail,
  isSelected,
  isMultiSelect,
  onPress,
}: VariantOptionRowProps) {
  const styles = useStyles();
  const name = formatItemName(variant.productName, variant.name);
  return (
    <Touchable
      role={isMultiSelect ? 'checkbox' : 'button'}
      aria-label={name}
      aria-checked={isMultiSelect ? isSelected : undefined}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'add-circle-outline'}
        size={26}
        color={isSelected ? 'section' : 'secondary'}
      />
      <Column gap="none" flex={1}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary" color="muted">
          {variant.sku}
        </Text>
      </Column>
      <View style={styles.detail}>{detail}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ section }) => ({
  row: {
    minHeight: 60,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  selected: { backgroundColor: section.tint },
  detail: { maxWidth: '40%', alignItems: 'flex-end' },
}));
