import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

/** Replaces a control's value props with a react-hook-form binding. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Omit<TextFieldProps, 'onChangeText' | 'onBlur'>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={(input: TextInput | null) => field.ref(input)}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<string>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<string>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
