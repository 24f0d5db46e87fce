import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Field, Icon, Text, Touchable } from '@/components/ui';
import { useInputStyles } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import { ExpectedDateSheet } from './ExpectedDateSheet';

interface ExpectedDateFieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function ExpectedDateField({ value, onChange, error, style }: ExpectedDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('orders.fields.expectedDate');
  const dateText = value ? formatDate(value) : t('orders.dates.none');

  function selectDate(date: string | null) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={error} isOptional style={style}>
      <Touchable
        aria-label={t('common.field.labelWithValue', { label, value: dateText })}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, inputStyles.trailing]}
      >
        <Text color={value ? 'text' : 'secondary'} style={styles.value}>
          {dateText}
        </Text>
        <Icon name="calendar-outline" size={18} color="secondary" />
      </Touchable>
      {isOpen && (
        <ExpectedDateSheet value={value} onSelect={selectDate} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, padding: spacing.md } });
