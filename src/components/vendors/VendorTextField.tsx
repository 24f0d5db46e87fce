import type { ComponentProps } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type TextField } from '@/components/ui';
import type { VendorInput } from '@/services/api/generated';

interface VendorTextFieldProps extends Pick<
  ComponentProps<typeof TextField>,
  'hint' | 'placeholder' | 'inputMode' | 'autoCapitalize' | 'autoCorrect' | 'multiline'
> {
  form: UseFormReturn<VendorInput>;
  name: keyof VendorInput;
  /** The field that the return key moves to. */
  nextName?: keyof VendorInput;
}

export function VendorTextField({ form, name, nextName, ...inputProps }: VendorTextFieldProps) {
  const { t } = useTranslation();
  const returnKeyProps =
    nextName &&
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    } as const);
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`vendors.fields.${name}`)}
      isOptional={name !== 'name'}
      {...returnKeyProps}
      {...inputProps}
    />
  );
}
