import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivableList } from '@/components/editing/ArchivableList';
import { HeaderAction } from '@/components/editing/HeaderAction';
import { OfflineNotice } from '@/components/editing/OfflineNotice';
import {
  Button,
  EmptyState,
  FailureState,
  goBack,
  Page,
  QueryState,
  ScrollPage,
} from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import type { Category } from '@/services/api/generated';

import { CategoryRow } from './CategoryRow';
import { CategorySheet } from './CategorySheet';

export function CategoriesPage() {
  const { t } = useTranslation();
  const isAllowed = useIsAllowed('createCategory');
  const query = useCategories({ includeArchived: true });
  const [sheet, setSheet] = useState<{ category?: Category }>();
  const header = { title: t('catalog.categories.title'), onBack: () => goBack('/catalog') };
  const addAction = { label: t('catalog.categories.new'), onPress: () => setSheet({}) };

  if (!isAllowed) {
    return (
      <Page {...header}>
        <FailureState failure="forbidden" />
      </Page>
    );
  }
  return (
    <ScrollPage
      {...header}
      isNarrow
      actions={<HeaderAction icon="add" {...addAction} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice />
      <QueryState query={query}>
        {(categories) =>
          categories.length === 0 ? (
            <EmptyState
              icon="folder-open-outline"
              title={t('catalog.categories.empty.title')}
              message={t('catalog.categories.empty.message')}
            >
              <Button icon="add" {...addAction} label={t('catalog.categories.empty.action')} />
            </EmptyState>
          ) : (
            <ArchivableList
              items={categories}
              renderItem={(category) => (
                <CategoryRow category={category} onEdit={() => setSheet({ category })} />
              )}
            />
          )
        }
      </QueryState>
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(undefined)} />}
    </ScrollPage>
  );
}
