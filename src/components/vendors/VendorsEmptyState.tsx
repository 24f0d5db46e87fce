import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import type { VendorFilters } from '@/hooks/useVendors';

const ICONS = {
  noMatch: 'search-outline',
  archived: 'archive-outline',
  firstUse: 'storefront-outline',
  readOnly: 'storefront-outline',
} as const;

interface VendorsEmptyStateProps {
  filters: VendorFilters;
  onClearFilters: () => void;
}

export function VendorsEmptyState({
  filters: { search, archived },
  onClearFilters,
}: VendorsEmptyStateProps) {
  const { t } = useTranslation();
  const canCreateVendor = useIsAllowed('createVendor');
  const filteredState = search ? 'noMatch' : 'archived';
  const unfilteredState = canCreateVendor ? 'firstUse' : 'readOnly';
  const isFiltered = Boolean(search || archived);
  const state = isFiltered ? filteredState : unfilteredState;

  return (
    <EmptyState
      icon={ICONS[state]}
      title={t(`vendors.empty.${state}.title`)}
      message={t(`vendors.empty.${state}.message`, { search })}
    >
      {isFiltered && (
        <Button
          variant="secondary"
          label={t('common.actions.clearFilters')}
          onPress={onClearFilters}
        />
      )}
      {state === 'firstUse' && (
        <>
          <Button
            icon="add"
            label={t('vendors.actions.add')}
            onPress={() => router.push('/vendors/new')}
          />
          <Button
            variant="secondary"
            icon="document-attach-outline"
            label={t('vendors.actions.import')}
            onPress={() => router.push('/vendors/import')}
          />
        </>
      )}
    </EmptyState>
  );
}
