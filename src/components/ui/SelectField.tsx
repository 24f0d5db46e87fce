import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Field, useInputStyles, type FieldProps, type Option } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  disabled = false,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayedText = selectedOption?.label ?? placeholder ?? t('common.field.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('common.field.labelWithValue', {
          label: fieldProps.label,
          value: displayedText,
        })}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          inputStyles.trailing,
          !!fieldProps.error && inputStyles.invalid,
          disabled && inputStyles.disabled,
        ]}
      >
        <Text color={selectedOption ? 'text' : 'secondary'} numberOfLines={2} style={styles.value}>
          {displayedText}
        </Text>
        <Icon name="chevron-down" size={18} color="secondary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, margin: spacing.md } });
