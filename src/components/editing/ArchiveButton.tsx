import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, ConfirmDialog } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiError } from '@/services/api/ApiError';

import { useAnnounceSuccess } from './useAnnounceSuccess';

interface ArchiveButtonProps {
  label: string;
  entityName: string;
  /** What archiving does, for the confirmation. */
  message: string;
  /** Takes the new value of `archived`. */
  mutation: UseMutationResult<unknown, ApiError, boolean>;
  onArchived?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Archives after a confirmation, which stays open to show a refusal. */
export function ArchiveButton({
  label,
  entityName,
  message,
  mutation,
  onArchived,
  style,
}: ArchiveButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const announceSuccess = useAnnounceSuccess();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  function archiveEntity() {
    mutation.mutate(true, {
      onSuccess() {
        setIsConfirming(false);
        onArchived?.();
        announceSuccess(t('common.editing.archivedToast', { name: entityName }));
      },
    });
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="archive-outline"
        label={label}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('common.editing.archiveTitle', { name: entityName })}
          message={message}
          confirmLabel={t('common.editing.archive')}
          isLoading={mutation.isPending}
          error={mutation.error?.message}
          onConfirm={archiveEntity}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
