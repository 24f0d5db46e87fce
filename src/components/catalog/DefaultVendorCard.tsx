import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow } from '@/components/ui';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { Product } from '@/services/api/generated';

export function DefaultVendorCard({ product }: { product: Product }) {
  const { t } = useTranslation();
  const isVendorsGranted = useIsGranted('vendors');
  const { defaultVendorId: vendorId, defaultVendorName: name } = product;
  const openVendor = () => router.navigate({ pathname: '/vendors', params: { vendorId } });

  if (!name) return null;
  return (
    <Card variant="rows">
      <ListRow
        leading={<Avatar name={name} tone="amber" />}
        title={name}
        subtitle={t('catalog.fields.defaultVendor')}
        hasChevron={isVendorsGranted}
        onPress={isVendorsGranted ? openVendor : undefined}
      />
    </Card>
  );
}
