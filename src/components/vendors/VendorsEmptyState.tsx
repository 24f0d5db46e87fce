import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, SkeletonRows } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import type { VendorFilters } from '@/hooks/useVendors';

interface VendorsEmptyStateProps {
  filters: VendorFilters;
  /** The empty result answers the previous filters, and the next result is loading. */
  isOutdated: boolean;
  onClearFilters: () => void;
}

export function VendorsEmptyState({
  filters: { search, archived },
  isOutdated,
  onClearFilters,
}: VendorsEmptyStateProps) {
  const { t } = useTranslation();
  const canCreateVendor = useIsAllowed('createVendor');
  const getTexts = (state: 'noMatch' | 'archived' | 'readOnly' | 'firstUse') => ({
    title: t(`vendors.empty.${state}.title`),
    message: t(`vendors.empty.${state}.message`, { search }),
  });

  if (isOutdated && !search) return <SkeletonRows />;
  if (search || archived) {
    return (
      <EmptyState
        icon={search ? 'search-outline' : 'archive-outline'}
        {...getTexts(search ? 'noMatch' : 'archived')}
      >
        <Button
          variant="secondary"
          label={t('common.actions.clearFilters')}
          onPress={onClearFilters}
        />
      </EmptyState>
    );
  }
  if (!canCreateVendor) return <EmptyState icon="storefront-outline" {...getTexts('readOnly')} />;
  return (
    <EmptyState icon="storefront-outline" {...getTexts('firstUse')}>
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
    </EmptyState>
  );
}
