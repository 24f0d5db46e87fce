import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/editing/HeaderAction';
import {
  EmptyState,
  FilterBar,
  FilterChip,
  PagedList,
  SearchField,
  SplitPage,
} from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useVendorList, type VendorFilters } from '@/hooks/useVendors';

import { VendorDetail } from './VendorDetail';
import { VendorRow } from './VendorRow';
import { VendorsEmptyState } from './VendorsEmptyState';

const selectVendor = (vendorId: string | undefined) => router.setParams({ vendorId });

export function VendorsPage() {
  const { t } = useTranslation();
  const { vendorId } = useLocalSearchParams<{ vendorId?: string }>();
  const [filters, setFilters] = useState<VendorFilters>({});
  const search = useDebouncedValue(filters.search?.trim() || undefined);
  const appliedFilters = { ...filters, search };
  const vendors = useVendorList(appliedFilters);

  const list = (
    <>
      <SearchField
        placeholder={t('vendors.search')}
        value={filters.search ?? ''}
        onChangeText={(text) => setFilters({ ...filters, search: text })}
      />
      <FilterBar>
        <FilterChip
          label={t('catalog.filters.active')}
          isSelected={!filters.archived}
          onPress={() => setFilters({ ...filters, archived: undefined })}
        />
        <FilterChip
          label={t('common.editing.archived')}
          isSelected={filters.archived === true}
          onPress={() => setFilters({ ...filters, archived: true })}
        />
      </FilterBar>
      <PagedList
        list={vendors}
        getKey={(vendor) => vendor.id}
        renderItem={(vendor) => (
          <VendorRow
            vendor={vendor}
            isSelected={vendor.id === vendorId}
            onPress={() => selectVendor(vendor.id)}
          />
        )}
        emptyState={
          <VendorsEmptyState filters={appliedFilters} onClearFilters={() => setFilters({})} />
        }
        scrollResetKey={JSON.stringify(appliedFilters)}
      />
    </>
  );
  const isListEmpty = vendors.items.length === 0 && !vendors.query.isLoading;
  const placeholder = (
    <EmptyState
      icon="storefront-outline"
      tone="gray"
      title={t('vendors.placeholder.title')}
      message={t('vendors.placeholder.message')}
    />
  );

  return (
    <SplitPage
      title={t('vendors.title')}
      subtitle={t('vendors.subtitle')}
      actions={<VendorsActions />}
      list={list}
      detail={vendorId ? <VendorDetail key={vendorId} vendorId={vendorId} /> : null}
      detailHeader={{ title: t('vendors.detail.title') }}
      placeholder={isListEmpty ? undefined : placeholder}
      onCloseDetail={() => selectVendor(undefined)}
    />
  );
}

function VendorsActions() {
  const { t } = useTranslation();
  const canImport = useIsAllowed('createImport');
  const canCreateVendor = useIsAllowed('createVendor');
  return (
    <>
      {canImport && (
        <HeaderAction
          variant="headerTonal"
          icon="cloud-upload-outline"
          label={t('catalog.actions.import')}
          onPress={() => router.push('/vendors/import')}
        />
      )}
      {canCreateVendor && (
        <HeaderAction
          icon="add"
          label={t('vendors.actions.new')}
          onPress={() => router.push('/vendors/new')}
        />
      )}
    </>
  );
}
