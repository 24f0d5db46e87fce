import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/editing/HeaderAction';
import { useIsAllowed } from '@/hooks/useIsAllowed';

export function CatalogActions() {
  const { t } = useTranslation();
  const canEditCategories = useIsAllowed('createCategory');
  const canImport = useIsAllowed('createImport');
  const canCreateProduct = useIsAllowed('createProduct');
  return (
    <>
      {canEditCategories && (
        <HeaderAction
          variant="headerTonal"
          icon="folder-open-outline"
          label={t('catalog.categories.title')}
          onPress={() => router.push('/catalog/categories')}
        />
      )}
      {canImport && (
        <HeaderAction
          variant="headerTonal"
          icon="cloud-upload-outline"
          label={t('catalog.actions.import')}
          onPress={() => router.push('/catalog/import')}
        />
      )}
      {canCreateProduct && (
        <HeaderAction
          icon="add"
          label={t('catalog.actions.newProduct')}
          onPress={() => router.push('/catalog/new')}
        />
      )}
    </>
  );
}
