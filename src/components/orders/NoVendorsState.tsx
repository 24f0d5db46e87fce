import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';

/** `onLeave` runs before the Vendors screen opens. */
export function NoVendorsState({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  const canCreateVendor = useIsAllowed('createVendor');

  function openVendors() {
    onLeave?.();
    router.navigate('/vendors');
  }

  return (
    <EmptyState
      icon="storefront-outline"
      title={t('orders.noVendors.title')}
      message={t(canCreateVendor ? 'orders.noVendors.message' : 'orders.noVendors.askManager')}
    >
      {canCreateVendor && <Button label={t('orders.noVendors.action')} onPress={openVendors} />}
    </EmptyState>
  );
}
