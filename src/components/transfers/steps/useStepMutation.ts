import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useTransferMutation } from '@/hooks/useTransferMutations';
import { getTransferQuery } from '@/hooks/useTransfers';
import type { ApiError } from '@/services/api/ApiError';
import type { Transfer, TransferHeader } from '@/services/api/generated';

export interface StepProps {
  /** As the member saw it when starting the step. Its `version` is the one sent. */
  transfer: TransferHeader;
  onClose: () => void;
}

export interface StepMutationOptions<Input> {
  transfer: TransferHeader;
  sendRequest: (input: Input) => Promise<{ data: Transfer }>;
  onClose?: () => void;
}

/** Sends one action. In a conflict it calls `onClose`, refetches and says who did what. */
export function useStepMutation<Input = void>({
  transfer,
  sendRequest,
  onClose,
}: StepMutationOptions<Input>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  async function describeConflict(error: ApiError) {
    const current = await queryClient
      .fetchQuery(getTransferQuery(transfer.id))
      .catch(() => undefined);
    const memberName = current?.timeline.at(-1)?.memberName;
    if (!current || !memberName || current.status === 'requested') return error.message;
    const change = t(`transfers.conflict.${current.status}`, { memberName, refNo: current.refNo });
    return t('transfers.conflict.message', { change });
  }

  async function showConflict(error: ApiError) {
    onClose?.();
    showToast({ tone: 'error', message: await describeConflict(error) });
  }

  return useTransferMutation(sendRequest, (error) => void showConflict(error));
}
