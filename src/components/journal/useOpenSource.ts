import { router } from 'expo-router';

import { getOrderHref } from '@/components/orders/orderRoutes';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { JournalEntry } from '@/services/api/generated';

/** Returns a function that opens an entry's order or transfer, or undefined when there is none to open. */
export function useOpenSource({ sourceType, sourceId }: JournalEntry) {
  const areOrdersGranted = useIsGranted('purchase_orders');
  const areTransfersGranted = useIsGranted('transfers');

  if ((sourceType === 'receipt' || sourceType === 'reconcile') && areOrdersGranted) {
    return () => router.navigate(getOrderHref(sourceId), { withAnchor: true });
  }
  if (sourceType === 'transfer' && areTransfersGranted) {
    return () => router.navigate({ pathname: '/transfers', params: { transferId: sourceId } });
  }
  return undefined;
}
