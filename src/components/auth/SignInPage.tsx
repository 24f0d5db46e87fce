import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, FormTextField } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useSignIn } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zSignInInput } from '@/services/api/generated/zod.gen';

import { AlternativeLink } from './AlternativeLink';
import { BrandPage } from './BrandPage';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { SubmitErrorBanner } from './SubmitErrorBanner';

export function SignInPage() {
  const { t } = useTranslation();
  const { state } = useSession();
  const form = useForm({
    resolver: zodResolver(zSignInInput),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, submitError, isSubmitting } = useFormSubmit(form, useSignIn());
  const signOutReason = state.status === 'signedOut' ? state.reason : undefined;

  return (
    <BrandPage title={t('common.appName')} subtitle={t('auth.signIn.tagline')}>
      {signOutReason && !submitError ? <Banner tone="warning" message={signOutReason} /> : null}
      <SubmitErrorBanner error={submitError} onRetry={submitForm} />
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
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Column gap="sm">
        <Button label={t('auth.signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
        <AlternativeLink
          prompt={t('auth.signIn.alternativePrompt')}
          label={t('auth.createAccount.submit')}
          onPress={() => router.push('/create-account')}
        />
      </Column>
    </BrandPage>
  );
}
