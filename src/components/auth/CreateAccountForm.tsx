import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitErrorBanner } from '@/components/editing/SubmitErrorBanner';
import { Button, FormTextField } from '@/components/ui';
import { useSignUp } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zSignUpInput } from '@/services/api/generated/zod.gen';

import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { NewPasswordField } from './NewPasswordField';

interface CreateAccountFormProps {
  defaultEmail?: string;
  onEmailChange?: (email: string) => void;
}

export function CreateAccountForm({ defaultEmail = '', onEmailChange }: CreateAccountFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(zSignUpInput),
    defaultValues: { displayName: '', email: defaultEmail, password: '' },
  });
  const { submitForm, submitError, isSubmitting } = useFormSubmit(form, useSignUp());
  const email = useWatch({ control: form.control, name: 'email' });

  useEffect(() => onEmailChange?.(email), [email, onEmailChange]);

  return (
    <>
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
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <SubmitErrorBanner error={submitError} onRetry={submitForm} />
      <Button
        label={t('auth.createAccount.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
