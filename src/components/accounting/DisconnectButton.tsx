import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/ui';
import { useDeleteAccountingConnection } from '@/hooks/useAccounting';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AccountingConnection } from '@/services/api/generated';

interface DisconnectButtonProps {
  onDisconnected: (connection: AccountingConnection) => void;
}

export function DisconnectButton({ onDisconnected }: DisconnectButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnection = useDeleteAccountingConnection();

  // The button unmounts on success, which would drop the callbacks of `mutate`.
  // The dialog shows a failure from the mutation's state.
  const disconnect = () => void disconnection.mutateAsync().then(onDisconnected, () => undefined);

  function closeDialog() {
    setIsConfirming(false);
    disconnection.reset();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="unlink-outline"
        label={t('accounting.disconnect.action')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('accounting.disconnect.title')}
          message={t('accounting.disconnect.message')}
          confirmLabel={t('accounting.disconnect.action')}
          isLoading={disconnection.isPending}
          error={disconnection.error?.message}
          onConfirm={disconnect}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
