import { OrderStepGate } from '../OrderStepGate';

import { OrderEditor } from './OrderEditor';
import { buildDraftValues } from './orderForm';

export function EditOrderPage() {
  return (
    <OrderStepGate step="edit">
      {(snapshot) => (
        <OrderEditor
          key={snapshot.order.id}
          snapshot={snapshot}
          defaultValues={buildDraftValues(snapshot.order)}
        />
      )}
    </OrderStepGate>
  );
}
