import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';

import type { Option } from './Field';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { createStylesHook } from './theming';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  /** Called on dismissal and after `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const searchTerm = search.trim().toLowerCase();
  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );

  function renderOption({ item: option }: { item: Option<Value> }) {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        accessibilityHint={option.description}
        disabled={option.disabled}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
        style={[styles.option, isSelected && styles.selected, option.disabled && styles.disabled]}
      >
        <View style={styles.texts}>
          <Text weight={isSelected ? 'semibold' : 'medium'} color={isSelected ? 'section' : 'text'}>
            {option.label}
          </Text>
          {option.description ? (
            <Text variant="secondary" color={isSelected ? 'muted' : 'secondary'}>
              {option.description}
            </Text>
          ) : null}
        </View>
        {isSelected && <Icon name="checkmark" color="section" />}
      </Touchable>
    );
  }

  return (
    <SheetFrame title={title} onRequestClose={onClose}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('common.actions.search')}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="secondary" align="center" style={styles.empty}>
            {t('common.field.noOptions', { search: search.trim() })}
          </Text>
        }
        style={[styles.list, isSearchable && styles.searchableList]}
        contentContainerStyle={styles.listContent}
      />
    </SheetFrame>
  );
}

const useStyles = createStylesHook(({ section }) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flexGrow: 0, flexShrink: 1 },
  // A fixed height keeps the sheet still while the search narrows the list.
  searchableList: { height: 420 },
  listContent: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  option: {
    minHeight: sizes.control,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: section.tint },
  disabled: { opacity: 0.45 },
  texts: { flex: 1 },
  empty: { padding: spacing.xl },
}));
