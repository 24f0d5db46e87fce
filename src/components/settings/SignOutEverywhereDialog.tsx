import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { ConfirmDialog } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useSignOutEverywhere } from '@/hooks/useAccountSettings';

export function SignOutEverywhereDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const { endSession } = useSession();
  const mutation = useSignOutEverywhere();

  function handleSuccess() {
    endSession();
    announceSuccess(t('settings.signOutEverywhere.toast'));
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('settings.signOutEverywhere.question')}
      message={t('settings.signOutEverywhere.message')}
      confirmLabel={t('settings.signOutEverywhere.title')}
      isLoading={mutation.isPending}
      error={mutation.error?.message}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
