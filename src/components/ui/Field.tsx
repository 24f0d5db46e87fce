import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, typography } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { createStylesHook } from './theming';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  disabled?: boolean;
}

export function FieldError({ message }: { message: string }) {
  const styles = useInputStyles();
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="red" />
      <Text variant="secondary" color="red" role="alert" aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** Lays out a label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  isOptional = false,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  return (
    <View style={[styles.field, style]}>
      <Row wrap>
        <Text variant="label" style={styles.message}>
          {label}
        </Text>
        {isOptional && <Text variant="secondary">{t('common.field.optional')}</Text>}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** Shared by every control that looks like a text box. */
export const useInputStyles = createStylesHook(({ palette, section, tones }) => ({
  field: { gap: 6 },
  message: { flexShrink: 1 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  focused: { borderColor: section.accent, boxShadow: `0 0 0 1px ${section.accent}` },
  invalid: { borderColor: tones.red.accent, boxShadow: `0 0 0 1px ${tones.red.accent}` },
  disabled: { backgroundColor: palette.inset },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    // The enclosing box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
  leading: { paddingLeft: spacing.md },
  trailing: { paddingRight: spacing.md },
}));
