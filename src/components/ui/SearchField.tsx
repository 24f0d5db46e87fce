import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useAppTheme } from './theming';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  onSubmit?: () => void;
  maxLength?: number;
  trailing?: ReactNode;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  onSubmit,
  maxLength = 100,
  trailing,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, styles.leading, isFocused && styles.focused]}>
      <Icon name="search" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t('common.actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
