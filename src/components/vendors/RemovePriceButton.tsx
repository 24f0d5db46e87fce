import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Button, ConfirmDialog } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeleteVendorItem } from '@/hooks/useVendors';

export function RemovePriceButton({
  itemId,
  onRemoved,
}: {
  itemId: string;
  onRemoved: () => void;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const announceSuccess = useAnnounceSuccess();
  const mutation = useDeleteVendorItem(itemId);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  function removePrice() {
    mutation.mutate(undefined, {
      onSuccess() {
        onRemoved();
        announceSuccess(t('vendors.price.removed'));
      },
    });
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('vendors.price.remove')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('vendors.price.removeTitle')}
          message={t('vendors.price.removeMessage')}
          confirmLabel={t('vendors.price.removeConfirm')}
          isLoading={mutation.isPending}
          error={mutation.error?.message}
          onConfirm={removePrice}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
