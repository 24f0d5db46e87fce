import { useWatch } from 'react-hook-form';

import { useMember } from '@/context/SessionContext';
import type { PurchaseOrder } from '@/services/api/generated';

import { previewReconciliation } from './previewReconciliation';
import type { ReconcileFormControl } from './reconcileForm';

export function useReconciliationPreview(control: ReconcileFormControl, order: PurchaseOrder) {
  const { currencyDigits } = useMember().organization;
  const findings = useWatch({ control, name: 'lines' });
  return previewReconciliation(
    order.lines,
    findings.map(({ qtyReceived }) => qtyReceived),
    currencyDigits,
  );
}
