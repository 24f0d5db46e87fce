import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { zNewPassword } from '@/services/api/generated/zod.gen';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmitEditing(): void;
}

export function NewPasswordField<Values extends FieldValues>(props: NewPasswordFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      hint={t('auth.passwordHint', { minLength: zNewPassword.minLength })}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
