import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormTextField, showToast } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestPasswordReset, useResetPassword } from '@/hooks/usePasswordReset';
import { zResetPasswordInput } from '@/services/api/generated/zod.gen';

import { AlternativeLink } from './AlternativeLink';
import { CODE_INPUT_PROPS } from './codeInputProps';
import { NewPasswordField } from './NewPasswordField';

const resetFormSchema = zResetPasswordInput.omit({ email: true });

export function ResetPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const resendMutation = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(resetFormSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const submission = useFormSubmit(form, useResetPassword(email), () => {
    router.dismissTo({ pathname: '/sign-in', params: { email } });
    announceSuccess(t('auth.recovery.successToast'));
  });

  function resendCode() {
    if (resendMutation.isPending) return;
    resendMutation.mutate(
      { email },
      {
        onSuccess() {
          form.resetField('code');
          announceSuccess(t('auth.recovery.resentToast'));
        },
        onError: ({ message }) => showToast({ message, tone: 'error' }),
      },
    );
  }

  return (
    <>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label={t('auth.recovery.code')}
        placeholder={t('auth.recovery.codePlaceholder')}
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
      <SubmitBar {...submission} label={t('auth.recovery.submit')} />
      <AlternativeLink
        prompt={t('auth.recovery.resendPrompt')}
        label={t('auth.recovery.resend')}
        onPress={resendCode}
      />
    </>
  );
}
