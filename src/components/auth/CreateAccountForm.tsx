import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/components/ui';
import { useSignUp } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zSignUpInput } from '@/services/api/generated/zod.gen';

import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { NewPasswordField } from './NewPasswordField';
import { SubmitErrorBanner } from './SubmitErrorBanner';

export function CreateAccountForm() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(zSignUpInput),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submitForm, submitError, isSubmitting } = useFormSubmit(form, useSignUp());

  return (
    <>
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
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.createAccount.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
