import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { isTransferConflict } from '@/hooks/useTransferMutations';
import { ApiError } from '@/services/api/ApiError';
import type { TransferAction } from '@/services/api/generated';

import { type StepMutationOptions, useStepMutation } from './useStepMutation';

interface StepOptions<Input> extends StepMutationOptions<Input> {
  action: Exclude<TransferAction, 'reject'>;
}

/**
 * Sends one action and, on success, calls `onClose` and shows a toast. `submitStep` resolves to an
 * error that the caller must show, which is any but a conflict.
 */
export function useTransferStep<Input = void>({ action, ...options }: StepOptions<Input>) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const announceSuccess = useAnnounceSuccess();
  const mutation = useStepMutation(options);

  // The callbacks of `mutate` would be skipped when the new status removes the card from the list.
  async function submitStep(input: Input): Promise<ApiError | undefined> {
    try {
      const { refNo, toLocationName } = await mutation.mutateAsync(input);
      options.onClose?.();
      announceSuccess(t(`transfers.success.${action}`, { refNo, toLocationName }));
      return undefined;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      haptics.notifyError();
      return isTransferConflict(error) ? undefined : error;
    }
  }

  return { submitStep, isSubmitting: mutation.isPending, error: mutation.error ?? undefined };
}
