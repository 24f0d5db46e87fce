import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import type { ProductFilters } from '@/hooks/useProducts';

import { FirstUseState } from './FirstUseState';
import { getNewProductHref } from './getNewProductHref';

interface CatalogEmptyStateProps {
  filters: ProductFilters;
  onChangeFilters: (filters: ProductFilters) => void;
}

export function CatalogEmptyState({
  filters: { search, categoryId, archived },
  onChangeFilters,
}: CatalogEmptyStateProps) {
  const { t } = useTranslation();
  const canCreateProduct = useIsAllowed('createProduct');
  const clearButton = (
    <Button
      variant="secondary"
      label={t('common.actions.clearFilters')}
      onPress={() => onChangeFilters({})}
    />
  );

  if (search) {
    const isFiltered = Boolean(categoryId || archived);
    return (
      <EmptyState
        icon="search-outline"
        title={t('catalog.noMatch.title')}
        message={t(isFiltered ? 'catalog.noMatch.filtered' : 'catalog.noMatch.message', { search })}
      >
        {canCreateProduct && !isFiltered && (
          <Button
            icon="add"
            label={t('catalog.actions.createProduct')}
            onPress={() => router.push(getNewProductHref(search))}
          />
        )}
        {clearButton}
        {!archived && (
          <Button
            variant="text"
            label={t('catalog.noMatch.searchArchived')}
            onPress={() => onChangeFilters({ search, archived: true })}
          />
        )}
      </EmptyState>
    );
  }
  if (!archived && !categoryId) return <FirstUseState />;

  const emptyFilter = archived ? 'archived' : 'category';
  return (
    <EmptyState
      icon={archived ? 'archive-outline' : 'folder-open-outline'}
      title={t(`catalog.empty.${emptyFilter}.title`)}
      message={t(`catalog.empty.${emptyFilter}.message`)}
    >
      {clearButton}
    </EmptyState>
  );
}
