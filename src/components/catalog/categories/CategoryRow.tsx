import { useTranslation } from 'react-i18next';

import { RestoreButton } from '@/components/editing/RestoreButton';
import { IconTile, ListRow } from '@/components/ui';
import { useSetCategoryArchived } from '@/hooks/useCategoryMutations';
import type { Category } from '@/services/api/generated';

import { categoryAppearances } from '../categoryAppearances';

export function CategoryRow({ category, onEdit }: { category: Category; onEdit: () => void }) {
  const { t } = useTranslation();
  const mutation = useSetCategoryArchived(category.id);
  const { icon, tone } = categoryAppearances[category.icon];

  if (category.archived) {
    return (
      <ListRow
        title={category.name}
        leading={<IconTile icon={icon} tone="gray" />}
        trailing={<RestoreButton entityName={category.name} mutation={mutation} />}
      />
    );
  }
  return (
    <ListRow
      hasChevron
      title={category.name}
      subtitle={t('catalog.categories.productCount', { count: category.productCount })}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={onEdit}
    />
  );
}
