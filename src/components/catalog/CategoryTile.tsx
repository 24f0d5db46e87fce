import { IconTile } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';

import { categoryAppearances } from './categoryAppearances';

interface CategoryTileProps {
  categoryId: string | undefined;
  size?: number;
}

/** The category's colored icon. It is neutral without a category, and while categories load. */
export function CategoryTile({ categoryId, size }: CategoryTileProps) {
  // Archived products can belong to archived categories.
  const { data: categories } = useCategories({ includeArchived: true });
  const category = categories?.find(({ id }) => id === categoryId);

  if (!category) return <IconTile icon="cube-outline" tone="gray" size={size} />;
  return <IconTile {...categoryAppearances[category.icon]} size={size} />;
}
