import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Button, showToast } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type ApiError, getErrorMessage } from '@/services/api/ApiError';

interface RetryButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'accessibilityLabel' | 'variant'
> {
  retry: UseMutationResult<unknown, ApiError, void>;
}

export function RetryButton({ retry, ...buttonProps }: RetryButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const announceSuccess = useAnnounceSuccess();
  const isOnline = useIsOnline();

  // The button unmounts on success, which would drop the callbacks of `mutate`.
  async function sendRetry() {
    try {
      await retry.mutateAsync();
      announceSuccess(t('journal.retried'));
    } catch (error) {
      haptics.notifyError();
      showToast({ tone: 'error', message: getErrorMessage(error) });
    }
  }

  return (
    <Button
      {...buttonProps}
      isCompact
      icon="refresh"
      isLoading={retry.isPending}
      disabled={!isOnline}
      onPress={() => void sendRetry()}
    />
  );
}
