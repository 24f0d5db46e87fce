import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import { cancelTransfer } from '@/services/api/generated';

import type { StepProps } from './useStepMutation';
import { useTransferStep } from './useTransferStep';

export function CancelDialog({ transfer, onClose }: StepProps) {
  const { t } = useTranslation();
  const { id, version, refNo } = transfer;
  const { submitStep, isSubmitting, error } = useTransferStep({
    transfer,
    action: 'cancel',
    sendRequest: () => cancelTransfer({ path: { id }, body: { version } }),
    onClose,
  });

  return (
    <ConfirmDialog
      isDestructive
      title={t('transfers.cancel.title', { refNo })}
      message={t('transfers.cancel.message')}
      confirmLabel={t('transfers.actions.cancel')}
      cancelLabel={t('transfers.cancel.keep')}
      isLoading={isSubmitting}
      error={error?.message}
      onConfirm={() => void submitStep()}
      onCancel={onClose}
    />
  );
}
