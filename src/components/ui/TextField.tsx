import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Field, useInputStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAppTheme } from './theming';

const passwordInputProps: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  style,
  isPassword = false,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} isOptional={isOptional} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
          inputProps.readOnly && styles.disabled,
        ]}
      >
        {prefix ? (
          <Text color="secondary" style={styles.leading}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.textSecondary}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && passwordInputProps)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.field.hidePassword' : 'common.field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
