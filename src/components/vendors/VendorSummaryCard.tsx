import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { RestoreButton } from '@/components/editing/RestoreButton';
import { Avatar, Button, Card, Column, Row, StatusBadge, Text } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useSetVendorArchived } from '@/hooks/useVendors';
import type { Vendor } from '@/services/api/generated';

import { VendorContactDetails } from './VendorContactDetails';

export function VendorSummaryCard({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation();
  const canEdit = useIsAllowed('updateVendor');
  const canRestore = useIsAllowed('setVendorArchived') && vendor.archived;
  const canOrder = useIsAllowed('createPurchaseOrder') && !vendor.archived;
  const archiveMutation = useSetVendorArchived(vendor.id);
  const { id, name, contactName, archived } = vendor;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} tone={archived ? 'gray' : 'amber'} size={48} />
        <Column gap="xs" flex={1}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          {contactName ? <Text color="secondary">{contactName}</Text> : null}
          {archived && (
            <Row>
              <StatusBadge label={t('common.editing.archived')} tone="gray" />
            </Row>
          )}
        </Column>
      </Row>
      <VendorContactDetails vendor={vendor} />
      {(canOrder || canEdit) && <OfflineNotice />}
      {(canOrder || canEdit) && (
        <Row wrap>
          {canRestore && (
            <View style={styles.action}>
              <RestoreButton variant="primary" entityName={name} mutation={archiveMutation} />
            </View>
          )}
          {canOrder && (
            <Button
              icon="cart-outline"
              label={t('vendors.actions.newOrder')}
              onPress={() =>
                router.navigate(
                  { pathname: '/orders/new', params: { vendorId: id } },
                  { withAnchor: true },
                )
              }
              style={styles.action}
            />
          )}
          {canEdit && (
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('common.actions.edit')}
              accessibilityLabel={t('vendors.actions.edit')}
              onPress={() => router.push({ pathname: '/vendors/edit', params: { id } })}
              style={styles.action}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
