import { router } from 'expo-router';

import { getOrderHref } from '@/components/orders/orderRoutes';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { StockMovement } from '@/services/api/generated';

/** Returns a function that opens the movement's order or transfer, if it has one that is granted. */
export function useSourceLink({ sourceType, sourceId }: StockMovement) {
  const areOrdersGranted = useIsGranted('purchase_orders');
  const areTransfersGranted = useIsGranted('transfers');

  if (sourceType === 'transfer' && areTransfersGranted) {
    return () => router.navigate({ pathname: '/transfers', params: { transferId: sourceId } });
  }
  if ((sourceType === 'receipt' || sourceType === 'reconcile') && areOrdersGranted) {
    return () => router.navigate(getOrderHref(sourceId), { withAnchor: true });
  }
  return undefined;
}
