import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, SplitPage } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type ProductFilters, useProductList } from '@/hooks/useProducts';
import type { Product } from '@/services/api/generated';

import { CatalogActions } from './CatalogActions';
import { CatalogEmptyState } from './CatalogEmptyState';
import { CatalogFilters } from './CatalogFilters';
import { ProductDetail } from './ProductDetail';
import { ProductRow } from './ProductRow';

const selectProduct = (productId: string | undefined) => router.setParams({ productId });

export function CatalogPage() {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const [filters, setFilters] = useState<ProductFilters>({});
  const search = useDebouncedValue(filters.search?.trim() || undefined);
  const appliedFilters = { ...filters, search };
  const products = useProductList(appliedFilters);
  const { data: categories } = useCategories({ includeArchived: true });

  const getCategoryName = ({ categoryId }: Product) =>
    categories?.find(({ id }) => id === categoryId)?.name ?? t('catalog.noCategory');

  const list = (
    <>
      <CatalogFilters filters={filters} onChange={setFilters} />
      <PagedList
        list={products}
        getKey={(product) => product.id}
        getSectionTitle={categories && getCategoryName}
        renderItem={(product) => (
          <ProductRow
            product={product}
            isSelected={product.id === productId}
            onPress={() => selectProduct(product.id)}
          />
        )}
        emptyState={<CatalogEmptyState filters={appliedFilters} onChangeFilters={setFilters} />}
        scrollResetKey={JSON.stringify(appliedFilters)}
      />
    </>
  );
  const isListEmpty = products.items.length === 0 && !products.query.isLoading;
  const placeholder = (
    <EmptyState
      icon="pricetag-outline"
      tone="gray"
      title={t('catalog.placeholder.title')}
      message={t('catalog.placeholder.message')}
    />
  );

  return (
    <SplitPage
      title={t('catalog.title')}
      subtitle={t('catalog.subtitle')}
      actions={<CatalogActions />}
      list={list}
      detail={productId ? <ProductDetail key={productId} productId={productId} /> : null}
      detailHeader={{ title: t('catalog.detail.title') }}
      placeholder={isListEmpty ? undefined : placeholder}
      onCloseDetail={() => selectProduct(undefined)}
    />
  );
}
