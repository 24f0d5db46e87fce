import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, SelectField } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';
import { useIsAllowed } from '@/hooks/useIsAllowed';

import { CategorySheet } from '../categories/CategorySheet';
import { useProductFormContext } from './useProductForm';

export function CategoryField() {
  const { t } = useTranslation();
  const { control } = useProductFormContext();
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const { data: categories = [] } = useCategories({ includeArchived: true });
  const canCreateCategory = useIsAllowed('createCategory');
  const [isCreating, setIsCreating] = useState(false);
  const options = categories
    .filter(({ id, archived }) => !archived || id === field.value)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Row align="flex-start">
      <SelectField
        label={t('catalog.fields.category')}
        options={[{ value: '', label: t('catalog.noCategory') }, ...options]}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        style={styles.select}
      />
      {canCreateCategory && (
        <View style={styles.createButton}>
          <IconButton
            icon="add-circle-outline"
            color="section"
            label={t('catalog.categories.new')}
            onPress={() => setIsCreating(true)}
          />
        </View>
      )}
      {isCreating && (
        <CategorySheet
          onSaved={({ id }) => field.onChange(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  select: { flex: 1 },
  // Clears the field's label, so that the button lines up with the select box.
  createButton: { paddingTop: 26 },
});
