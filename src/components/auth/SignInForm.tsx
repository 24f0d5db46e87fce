import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitErrorBanner } from '@/components/editing/SubmitErrorBanner';
import { Banner, Button, Column, FormTextField, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/SessionContext';
import { useSignIn } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zSignInInput } from '@/services/api/generated/zod.gen';

import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { LeaveOrganizationOffer } from './LeaveOrganizationOffer';

interface SignInFormProps {
  defaultEmail?: string;
  /** Shown opposite the link to password recovery. */
  secondaryLink?: ReactNode;
}

export function SignInForm({ defaultEmail = '', secondaryLink }: SignInFormProps) {
  const { t } = useTranslation();
  const { state } = useSession();
  const form = useForm({
    resolver: zodResolver(zSignInInput),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const mutation = useSignIn();
  const { submitForm, submitError, isSubmitting } = useFormSubmit(form, mutation);
  const signOutReason = state.status === 'signedOut' ? state.reason : undefined;

  function openRecovery() {
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <>
      {signOutReason && !submitError ? <Banner tone="warning" message={signOutReason} /> : null}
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
      <SubmitErrorBanner error={submitError} onRetry={submitForm} />
      {submitError?.code === 'member_deactivated' && mutation.variables && (
        <LeaveOrganizationOffer credentials={mutation.variables} />
      )}
      <Column gap="sm">
        <Button label={t('auth.signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
        <Row gap="none" justify="space-between" wrap style={{ marginHorizontal: -spacing.sm }}>
          <Button variant="text" label={t('auth.signIn.forgotPassword')} onPress={openRecovery} />
          {secondaryLink}
        </Row>
      </Column>
    </>
  );
}
