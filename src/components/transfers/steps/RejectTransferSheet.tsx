import { RejectSheet } from '@/components/documents/RejectSheet';
import { rejectTransfer } from '@/services/api/generated';

import { formatRoute } from '../transferText';
import { type StepProps, useStepMutation } from './useStepMutation';

export function RejectTransferSheet({ transfer, onClose }: StepProps) {
  const { id, version, refNo } = transfer;
  const mutation = useStepMutation({
    transfer,
    sendRequest: ({ reason }: { reason: string }) =>
      rejectTransfer({ path: { id }, body: { reason, version } }),
    onClose,
  });
  return (
    <RejectSheet
      refNo={refNo}
      subtitle={formatRoute(transfer)}
      mutation={mutation}
      onClose={onClose}
    />
  );
}
