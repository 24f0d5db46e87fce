import { router } from 'expo-router';

import { getOrderHref } from '@/components/orders/orderRoutes';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { JournalEntry, StockMovement } from '@/services/api/generated';

type Source = Pick<StockMovement | JournalEntry, 'sourceType' | 'sourceId'>;

/** Returns a function that opens the source, if it is an order or a transfer on a granted screen. */
export function useSourceLink({ sourceType, sourceId }: Source) {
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
