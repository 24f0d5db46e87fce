import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Divider, FieldError, IconTile, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

import type { OrderFormControl } from './orderForm';

interface AddItemsRowProps {
  control: OrderFormControl;
  isEmpty: boolean;
  onAdd: () => void;
}

export function AddItemsRow({ control, isEmpty, onAdd }: AddItemsRowProps) {
  const { t } = useTranslation();
  const linesError = useFormState({ control, name: 'lines' }).errors.lines;
  const errorMessage = linesError?.root?.message ?? linesError?.message;
  return (
    <>
      <Divider />
      <Column gap="md" align={isEmpty ? 'center' : 'stretch'} style={isEmpty && styles.empty}>
        {isEmpty && <IconTile icon="cart-outline" size={48} isRound />}
        {isEmpty && (
          <Text color="secondary" align="center">
            {t('orders.editor.noLines')}
          </Text>
        )}
        <Button
          variant={isEmpty ? 'secondary' : 'text'}
          icon="add"
          label={t('orders.editor.addItems')}
          onPress={onAdd}
          style={styles.button}
        />
        {errorMessage ? <FieldError message={errorMessage} /> : null}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xl }, button: { minHeight: 52 } });
