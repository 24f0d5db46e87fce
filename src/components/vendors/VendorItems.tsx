import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VariantPickerSheet } from '@/components/documents/VariantPickerSheet';
import { Button, Column, EmptyState, Row, SearchField, SkeletonRows } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVendorCatalog } from '@/hooks/useVendors';
import type { Vendor, VendorCatalogEntry } from '@/services/api/generated';

import { PagedCard } from './PagedCard';
import { VendorItemRow } from './VendorItemRow';
import { VendorItemSheet } from './VendorItemSheet';

const MAX_ITEMS_WITHOUT_SEARCH = 5;

export function VendorItems({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canEdit = useIsAllowed('updateVendorItem') && !vendor.archived;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim() || undefined);
  const catalog = useVendorCatalog(vendor.id, search);
  const [isPicking, setIsPicking] = useState(false);
  const [editedEntry, setEditedEntry] = useState<VendorCatalogEntry>();
  const isOutdated = catalog.query.isPlaceholderData;
  // The field stays while a cleared search reloads, so that it keeps the focus.
  const isSearchable =
    Boolean(searchText || search) || isOutdated || catalog.items.length > MAX_ITEMS_WITHOUT_SEARCH;

  function renderEmptyState() {
    if (search) {
      return (
        <EmptyState
          icon="search-outline"
          tone="gray"
          title={t('vendors.items.noMatch', { search })}
        >
          <Button
            variant="secondary"
            label={t('common.actions.clearFilters')}
            onPress={() => setSearchText('')}
          />
        </EmptyState>
      );
    }
    if (isOutdated) return <SkeletonRows />;
    return (
      <EmptyState
        icon="pricetags-outline"
        tone="gray"
        title={t('vendors.items.empty.title')}
        message={t(canEdit ? 'vendors.items.empty.message' : 'vendors.items.empty.readOnlyMessage')}
      />
    );
  }

  return (
    <Column gap="md">
      {canEdit && (
        <Row wrap>
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('vendors.price.add')}
            disabled={!isOnline}
            onPress={() => setIsPicking(true)}
            style={styles.action}
          />
          <Button
            variant="secondary"
            isCompact
            icon="cloud-upload-outline"
            label={t('vendors.actions.import')}
            disabled={!isOnline}
            onPress={() =>
              router.push({ pathname: '/vendors/import', params: { vendorId: vendor.id } })
            }
            style={styles.action}
          />
        </Row>
      )}
      {isSearchable && (
        <SearchField
          placeholder={t('vendors.items.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <PagedCard
        list={catalog}
        renderItem={(entry) => (
          <VendorItemRow
            key={entry.item?.id ?? entry.variant.id}
            entry={entry}
            vendorName={vendor.name}
            onPress={canEdit ? () => setEditedEntry(entry) : undefined}
          />
        )}
        emptyState={renderEmptyState()}
      />
      {isPicking && (
        <VariantPickerSheet
          title={t('vendors.price.chooseItem')}
          subtitle={vendor.name}
          vendorId={vendor.id}
          onAdd={({ variant, lastPrice }) => {
            setIsPicking(false);
            setEditedEntry({ variant, lastPrice });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
      {editedEntry && (
        <VendorItemSheet
          vendor={vendor}
          entry={editedEntry}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
