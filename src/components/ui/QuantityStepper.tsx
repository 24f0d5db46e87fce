import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { fontFamilies, radius, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { createStylesHook } from './theming';
import { Touchable } from './Touchable';

const MAX_QUANTITY = 999_999;
const MAX_DIGITS_AT_FULL_SIZE = 4;

interface QuantityStepperProps {
  /** The accessible name of the input, and part of the buttons' names. */
  label: string;
  value: number;
  /** Receives typed values unclamped, and 0 for an empty input, for the form to validate. */
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  size?: 'large' | 'compact';
  disabled?: boolean;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  min = 0,
  max = MAX_QUANTITY,
  size = 'large',
  disabled = false,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCleared, setIsCleared] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isLarge = size === 'large';
  const text = isCleared && value === 0 ? '' : String(value);

  function handleChangeText(typedText: string) {
    // Refused rather than stripped, which would turn a pasted "1.5" into 15.
    if (!/^\d*$/.test(typedText)) return;
    setIsCleared(typedText === '');
    onChange(Number(typedText));
  }

  function renderStepButton(step: 1 | -1) {
    const isDisabled = disabled || (step > 0 ? value >= max : value <= min);
    return (
      <Touchable
        aria-label={t(step > 0 ? 'common.field.increase' : 'common.field.decrease', { label })}
        disabled={isDisabled}
        onPress={() => {
          setIsCleared(false);
          onChange(Math.min(Math.max(value + step, min), max));
        }}
        style={[styles.button, isLarge && styles.largeButton, isDisabled && styles.disabled]}
      >
        <Icon name={step > 0 ? 'add' : 'remove'} size={isLarge ? 26 : 20} color="text" />
      </Touchable>
    );
  }

  return (
    <View style={[styles.stepper, isLarge ? styles.largeStepper : styles.compactStepper]}>
      {renderStepButton(-1)}
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setIsCleared(false);
        }}
        readOnly={disabled}
        inputMode="numeric"
        maxLength={String(Math.max(max, MAX_QUANTITY)).length}
        selectTextOnFocus
        maxFontSizeMultiplier={isLarge ? 1 : 1.2}
        style={[
          styles.input,
          isFocused && styles.focused,
          isLarge && styles.largeInput,
          isLarge && text.length > MAX_DIGITS_AT_FULL_SIZE && styles.longInput,
        ]}
      />
      {renderStepButton(1)}
    </View>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  largeStepper: { justifyContent: 'center', gap: spacing.xs },
  compactStepper: {
    alignSelf: 'flex-start',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  largeButton: {
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.controlBorder,
  },
  disabled: { opacity: 0.35 },
  input: {
    width: 72,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.semibold,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
    color: palette.text,
    borderRadius: radius.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { backgroundColor: section.tint },
  largeInput: { width: 140, height: 64, fontFamily: fontFamilies.bold, fontSize: 48 },
  longInput: { fontSize: 32 },
}));
