import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';

export function FirstUseState() {
  const { t } = useTranslation();
  const canAddProduct = useIsAllowed('createProduct');
  const canImport = useIsAllowed('createImport');

  if (!canAddProduct) {
    return (
      <EmptyState
        icon="cube-outline"
        title={t('catalog.firstUse.readOnlyTitle')}
        message={t('catalog.firstUse.readOnlyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="cube-outline"
      title={t('catalog.firstUse.title')}
      message={t('catalog.firstUse.message')}
    >
      <Button
        icon="add"
        label={t('catalog.firstUse.addProduct')}
        onPress={() => router.navigate('/catalog/new', { withAnchor: true })}
      />
      {canImport && (
        <Button
          variant="secondary"
          icon="document-attach-outline"
          label={t('catalog.firstUse.importSpreadsheet')}
          onPress={() => router.navigate('/catalog/import', { withAnchor: true })}
        />
      )}
    </EmptyState>
  );
}
