import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormTextField, Sheet } from '@/components/ui';
import { useChangePassword } from '@/hooks/useAccountSettings';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zChangePasswordInput } from '@/services/api/generated/zod.gen';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const form = useForm({
    resolver: zodResolver(zChangePasswordInput),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmit(form, useChangePassword(), () => {
    onClose();
    announceSuccess(t('settings.password.toast'));
  });

  return (
    <Sheet
      title={t('settings.password.title')}
      subtitle={t('settings.password.hint')}
      isDirty={form.formState.isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={<SubmitBar {...submission} label={t('settings.password.submit')} />}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </Sheet>
  );
}
