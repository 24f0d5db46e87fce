import { useTranslation } from 'react-i18next';

import { QueryState, Sheet, SkeletonRows } from '@/components/ui';
import { useTransferAtVersion } from '@/hooks/useTransfers';
import type { TransferAction, TransferHeader } from '@/services/api/generated';

import { formatRoute } from '../transferText';
import { CancelDialog } from './CancelDialog';
import { ConfirmSheet } from './ConfirmSheet';
import { DispatchSheet } from './DispatchSheet';
import { RejectTransferSheet } from './RejectTransferSheet';
import type { StepProps } from './useStepMutation';

export interface OpenStep {
  action: Exclude<TransferAction, 'approve'>;
  transfer: TransferHeader;
}

const lineSheets = { dispatch: DispatchSheet, confirm: ConfirmSheet };

/** Loads the lines, which a card in the list does not have, and then shows the step's sheet. */
function LineSheetLoader({ action, ...props }: StepProps & { action: keyof typeof lineSheets }) {
  const { t } = useTranslation();
  const query = useTransferAtVersion(props.transfer);
  const LineSheet = lineSheets[action];

  if (query.data) return <LineSheet {...props} lines={query.data.lines} />;
  return (
    <Sheet
      title={t(`transfers.${action}.title`, { refNo: props.transfer.refNo })}
      subtitle={formatRoute(props.transfer)}
      onClose={props.onClose}
    >
      <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {() => null}
      </QueryState>
    </Sheet>
  );
}

export function StepOverlay({ action, ...props }: OpenStep & StepProps) {
  if (action === 'reject') return <RejectTransferSheet {...props} />;
  if (action === 'cancel') return <CancelDialog {...props} />;
  return <LineSheetLoader action={action} {...props} />;
}
