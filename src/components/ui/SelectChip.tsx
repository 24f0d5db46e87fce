import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from './Field';
import { FilterChip } from './FilterChip';
import { OptionSheet } from './OptionSheet';

interface SelectChipProps<Value extends string> {
  label: string;
  /** The option that clears the filter. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens a list of options and then shows the chosen one. */
export function SelectChip<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <FilterChip
        hasMenu
        label={selectedLabel ?? label}
        accessibilityLabel={t('common.field.labelWithValue', {
          label,
          value: selectedLabel ?? allLabel,
        })}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | ''>
          title={label}
          options={[{ value: '', label: allLabel }, ...options]}
          value={value ?? ''}
          onSelect={(selectedValue) => onChange(selectedValue || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
