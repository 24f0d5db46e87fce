import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, FormTextField } from '@/components/ui';
import { useSignUp } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zNewPassword, zSignUpInput } from '@/services/api/generated/zod.gen';

import { AlternativeLink } from './AlternativeLink';
import { BrandPage } from './BrandPage';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { SubmitErrorBanner } from './SubmitErrorBanner';

export function CreateAccountPage() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(zSignUpInput),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submitForm, submitError, isSubmitting } = useFormSubmit(form, useSignUp());

  return (
    <BrandPage title={t('auth.createAccount.title')} subtitle={t('auth.createAccount.subtitle')}>
      <SubmitErrorBanner error={submitError} onRetry={submitForm} />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.createAccount.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.createAccount.passwordHint', { minLength: zNewPassword.minLength })}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Column gap="sm">
        <Button
          label={t('auth.createAccount.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <AlternativeLink
          prompt={t('auth.createAccount.alternativePrompt')}
          label={t('auth.signIn.submit')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </Column>
    </BrandPage>
  );
}
