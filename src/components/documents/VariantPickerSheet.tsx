import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, EmptyState, QueryState, SearchField } from '@/components/ui';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useVariantOptions } from '@/hooks/useVariantOptions';
import type { VariantOption } from '@/services/api/generated';

import { VariantOptionRow } from './VariantOptionRow';

interface VariantPickerSheetProps {
  title?: string;
  subtitle?: string;
  /** Adds this vendor's packs and the last price paid to each option. */
  vendorId?: string;
  /** Adds the quantity at this location to each option. */
  locationId?: string;
  selectedVariantIds?: readonly string[];
  onAdd: (option: VariantOption) => void;
  /** Makes the sheet multi-select. Without it, the caller closes the sheet in `onAdd`. */
  onRemove?: (variantId: string) => void;
  /** Shown at the end of a row, such as a price or the quantity available. */
  renderDetail?: (option: VariantOption) => ReactNode;
  onClose: () => void;
}

export function VariantPickerSheet({
  title,
  subtitle,
  vendorId,
  locationId,
  selectedVariantIds = [],
  onAdd,
  onRemove,
  renderDetail,
  onClose,
}: VariantPickerSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const list = useVariantOptions({ search: search || undefined, vendorId, locationId });
  const selectedIds = new Set(selectedVariantIds);

  function toggleOption(option: VariantOption) {
    haptics.notifySelection();
    if (selectedIds.has(option.variant.id)) onRemove?.(option.variant.id);
    else onAdd(option);
  }

  const emptyState = search ? (
    <EmptyState icon="search" tone="gray" title={t('documents.picker.noMatch')}>
      <Button
        variant="secondary"
        label={t('documents.picker.showAll')}
        onPress={() => setSearchText('')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="pricetags-outline"
      tone="gray"
      title={t('documents.picker.empty.title')}
      message={t('documents.picker.empty.message')}
    />
  );

  return (
    <SheetFrame
      title={title ?? t('documents.picker.title')}
      subtitle={subtitle}
      onRequestClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          placeholder={t('documents.picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <View style={styles.list}>
        <QueryState query={list.query}>
          {() =>
            list.items.length === 0 ? (
              emptyState
            ) : (
              <FlashList
                data={list.items}
                keyExtractor={(option) => option.variant.id}
                renderItem={({ item: option }) => (
                  <VariantOptionRow
                    variant={option.variant}
                    detail={renderDetail?.(option)}
                    isSelected={selectedIds.has(option.variant.id)}
                    isMultiSelect={onRemove !== undefined}
                    onPress={() => toggleOption(option)}
                  />
                )}
                ItemSeparatorComponent={Divider}
                onEndReached={list.loadNextPage}
                onEndReachedThreshold={1}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
              />
            )
          }
        </QueryState>
      </View>
      {onRemove && (
        <Button
          label={t('documents.picker.done', { count: selectedIds.size })}
          accessibilityLabel={t('common.actions.done')}
          onPress={onClose}
          style={styles.done}
        />
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20, paddingBottom: spacing.sm },
  // A fixed height keeps the sheet still while the search narrows the list.
  list: { height: 460, flexShrink: 1 },
  done: { marginHorizontal: 20, marginTop: spacing.sm, marginBottom: spacing.lg },
});
