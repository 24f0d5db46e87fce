import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { SubmitErrorBanner } from '@/components/editing/SubmitErrorBanner';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import {
  Banner,
  Button,
  Column,
  FormTextField,
  type IconName,
  IconTile,
  Row,
  Sheet,
  Text,
} from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useDeleteAccount } from '@/hooks/useAccountSettings';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { zDeleteAccountInput } from '@/services/api/generated/zod.gen';

/** Serves members and users without an organization. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const isOnline = useIsOnline();
  const { state, endSession } = useSession();
  const membership = state.status === 'member' ? state.membership : undefined;
  const isOwner = membership?.member.role === 'owner';
  const form = useForm({
    resolver: zodResolver(zDeleteAccountInput),
    defaultValues: { password: '' },
  });
  const { submitForm, submitError, isSubmitting } = useFormSubmit(form, useDeleteAccount(), () => {
    endSession();
    announceSuccess(t('auth.deleteAccount.successToast'));
  });

  function openUsers() {
    onClose();
    router.navigate('/users');
  }

  return (
    <Sheet
      title={t('auth.deleteAccount.title')}
      subtitle={t('auth.deleteAccount.irreversible')}
      isBusy={isSubmitting}
      onClose={onClose}
      footer={
        <>
          <OfflineNotice />
          {submitError?.code === 'owner_has_members' ? (
            <Banner
              tone="error"
              message={submitError.message}
              action={{ label: t('auth.deleteAccount.openUsers'), onPress: openUsers }}
            />
          ) : (
            <SubmitErrorBanner error={submitError} onRetry={submitForm} />
          )}
          <Button
            variant="danger"
            label={t(isOwner ? 'auth.deleteAccount.submitAsOwner' : 'auth.deleteAccount.submit')}
            isLoading={isSubmitting}
            disabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <Column gap="md">
        <Consequence icon="log-out-outline" text={t('auth.deleteAccount.signInEffect')} />
        {membership && (
          <Consequence
            icon="business-outline"
            text={t(
              isOwner ? 'auth.deleteAccount.ownerEffect' : 'auth.deleteAccount.memberEffect',
              {
                organization: membership.organization.name,
              },
            )}
          />
        )}
        {isOwner && <Consequence icon="people-outline" text={t('auth.deleteAccount.ownerRule')} />}
      </Column>
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.deleteAccount.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="done"
      />
    </Sheet>
  );
}

function Consequence({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone="red" size={36} />
      <Column flex={1}>
        <Text color="muted">{text}</Text>
      </Column>
    </Row>
  );
}
