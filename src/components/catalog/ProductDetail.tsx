import { QueryState, ScrollPane } from '@/components/ui';
import { useProduct } from '@/hooks/useProducts';

import { DefaultVendorCard } from './DefaultVendorCard';
import { ProductSummaryCard } from './ProductSummaryCard';
import { VariantStockCard } from './VariantStockCard';

export function ProductDetail({ productId }: { productId: string }) {
  const query = useProduct(productId);
  return (
    <QueryState query={query}>
      {(product) => {
        const variants = product.variants.filter((variant) => !variant.archived);
        return (
          <ScrollPane onRefresh={query.refetch}>
            <ProductSummaryCard product={product} variants={variants} />
            <DefaultVendorCard product={product} />
            {variants.map((variant) => (
              <VariantStockCard
                key={variant.id}
                product={product}
                variant={variant}
                isOnlyVariant={variants.length === 1}
              />
            ))}
          </ScrollPane>
        );
      }}
    </QueryState>
  );
}
