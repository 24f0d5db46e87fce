import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiError } from '@/services/api/ApiError';

import { useAnnounceSuccess } from './useAnnounceSuccess';

interface RestoreButtonProps {
  entityName: string;
  /** Takes the new value of `archived`. */
  mutation: UseMutationResult<unknown, ApiError, boolean>;
  variant?: 'primary' | 'text';
}

export function RestoreButton({ entityName, mutation, variant = 'text' }: RestoreButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const announceSuccess = useAnnounceSuccess();

  function restoreEntity() {
    mutation.mutate(false, {
      onSuccess: () => announceSuccess(t('common.editing.restoredToast', { name: entityName })),
      onError: ({ message }) => showToast({ tone: 'error', message }),
    });
  }

  return (
    <Button
      variant={variant}
      label={t('common.editing.restore')}
      accessibilityLabel={t('common.editing.restoreNamed', { name: entityName })}
      isLoading={mutation.isPending}
      disabled={!isOnline}
      onPress={restoreEntity}
    />
  );
}
