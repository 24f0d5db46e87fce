import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { Button, Column, FormTextField } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestPasswordReset } from '@/hooks/usePasswordReset';
import { zRequestPasswordResetInput } from '@/services/api/generated/zod.gen';

import { BrandPage } from './BrandPage';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { ResetPasswordForm } from './ResetPasswordForm';

export function ForgotPasswordPage() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({
    resolver: zodResolver(zRequestPasswordResetInput),
    defaultValues: { email },
  });
  const submission = useFormSubmit(form, useRequestPasswordReset(), setRecipient);
  // A phone may close the app while the user reads the mail, and a new request would void that code.
  const skipToCode = form.handleSubmit((values) => setRecipient(values.email.trim()));
  const backAction = {
    label: t('auth.recovery.back'),
    onPress: () => router.dismissTo('/sign-in'),
  };

  if (recipient) {
    return (
      <BrandPage
        icon="mail-unread-outline"
        title={t('auth.recovery.codeTitle')}
        subtitle={t('auth.recovery.codeSubtitle', { email: recipient })}
        footerActions={[
          { label: t('auth.recovery.changeEmail'), onPress: () => setRecipient(undefined) },
          backAction,
        ]}
      >
        <ResetPasswordForm email={recipient} />
      </BrandPage>
    );
  }
  return (
    <BrandPage
      icon="lock-open-outline"
      title={t('auth.recovery.title')}
      subtitle={t('auth.recovery.subtitle')}
      footerActions={[backAction]}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <Column gap="sm">
        <SubmitBar {...submission} label={t('auth.recovery.sendCode')} />
        <Button
          variant="text"
          label={t('auth.recovery.skipToCode')}
          onPress={() => void skipToCode()}
        />
      </Column>
    </BrandPage>
  );
}
