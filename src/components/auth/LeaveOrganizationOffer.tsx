import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmDialog, Text } from '@/components/ui';
import { useLeaveOrganization } from '@/hooks/useAccount';
import type { SignInInput } from '@/services/api/generated';

/** Lets a deactivated member, who cannot sign in, separate their account from the organization. */
export function LeaveOrganizationOffer({ credentials }: { credentials: SignInInput }) {
  const { t } = useTranslation();
  const mutation = useLeaveOrganization();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <Card>
      <Text variant="secondary">{t('auth.leave.prompt')}</Text>
      <Button
        isCompact
        variant="secondary"
        label={t('auth.leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('auth.leave.title')}
          message={t('auth.leave.message')}
          confirmLabel={t('auth.leave.confirm')}
          isLoading={mutation.isPending}
          error={mutation.error?.message}
          onConfirm={() => mutation.mutate(credentials)}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}
