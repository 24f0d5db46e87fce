import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArchiveButton } from '@/components/editing/ArchiveButton';
import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { RestoreButton } from '@/components/editing/RestoreButton';
import { Button, Row } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useSetProductArchived } from '@/hooks/useProducts';
import type { Product } from '@/services/api/generated';

export function ProductActions({ product }: { product: Product }) {
  const { t } = useTranslation();
  const canEdit = useIsAllowed('updateProduct');
  const canArchive = useIsAllowed('setProductArchived');
  const mutation = useSetProductArchived(product.id);

  if (!canEdit && !canArchive) return null;
  return (
    <>
      <OfflineNotice />
      <Row wrap>
        {canArchive && product.archived && (
          <View style={styles.action}>
            <RestoreButton variant="primary" entityName={product.name} mutation={mutation} />
          </View>
        )}
        {canEdit && (
          <Button
            variant={product.archived ? 'secondary' : 'primary'}
            icon="create-outline"
            label={t('catalog.actions.editProduct')}
            onPress={() => router.push({ pathname: '/catalog/edit', params: { id: product.id } })}
            style={styles.action}
          />
        )}
        {canArchive && !product.archived && (
          <ArchiveButton
            label={t('common.editing.archive')}
            entityName={product.name}
            message={t('catalog.detail.archiveMessage')}
            mutation={mutation}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
