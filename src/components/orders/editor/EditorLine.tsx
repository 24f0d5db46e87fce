import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  FieldError,
  IconButton,
  QuantityStepper,
  Row,
  Text,
} from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useMember } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';

import { LastPriceNote } from '../LastPriceNote';
import { LineFrame, LinesHeader, LineTitle, STEPPER_COLUMN, TableCell } from '../lineTable';
import { calculateLineValue, calculatePriceIncrease } from '../packPricing';
import { useHasTableLayout } from '../useHasTableLayout';
import { usePackText } from '../usePackText';

import type { LineValues, OrderFormControl } from './orderForm';

const PRICE_COLUMN = { width: 196 };
const QUANTITY_COLUMN = { ...STEPPER_COLUMN, width: 180 };
const TOTAL_COLUMN = { width: 100 };
const REMOVE_COLUMN = { width: sizes.touchTarget };

export function EditorLinesHeader({ lineCount, onAdd }: { lineCount: number; onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <LinesHeader
      lineCount={lineCount}
      headings={[
        [t('orders.editor.packAndPrice'), PRICE_COLUMN],
        [t('orders.editor.quantity'), QUANTITY_COLUMN],
        [t('orders.totals.total'), TOTAL_COLUMN],
        ['', REMOVE_COLUMN],
      ]}
      action={
        lineCount > 0 && (
          <Button variant="text" icon="add" label={t('orders.editor.add')} onPress={onAdd} />
        )
      }
    />
  );
}

interface EditorLineProps {
  control: OrderFormControl;
  index: number;
  onEditPack: (index: number) => void;
  onRemove: (index: number) => void;
}

/** Subscribes to its own values only, so that typing in one line renders no other. */
export const EditorLine = memo(function EditorLine({
  control,
  index,
  onEditPack,
  onRemove,
}: EditorLineProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatConversion, formatPackPrice } = usePackText();
  const { currencyDigits } = useMember().organization;
  const isTable = useHasTableLayout();
  // Undefined for one render after the last line is removed.
  const line: LineValues | undefined = useWatch({ control, name: `lines.${index}` });
  const packCount = useController({ control, name: `lines.${index}.packCount` });
  const variantId = useController({ control, name: `lines.${index}.variantId` });

  if (!line?.item) return null;

  const { name, sku, unit, lastPrice } = line.item;
  const quantity = line.packCount * line.packSize;
  const error = packCount.fieldState.error ?? variantId.fieldState.error;

  const title = (
    <LineTitle name={name} sku={sku} vendorItemNumber={line.vendorItemNumber}>
      {lastPrice && (
        <LastPriceNote
          lastPrice={lastPrice}
          unit={unit}
          increasePercent={calculatePriceIncrease(line, lastPrice)}
        />
      )}
    </LineTitle>
  );
  const priceButton = (
    <Button
      variant="text"
      label={formatPackPrice(line, unit)}
      trailingIcon="pencil"
      accessibilityLabel={t('orders.editor.editPack', { name })}
      onPress={() => onEditPack(index)}
      style={styles.priceButton}
    />
  );
  const stepper = (
    <Row>
      <QuantityStepper
        size="compact"
        label={t(line.packSize > 1 ? 'orders.lines.packsOf' : 'orders.lines.quantityOf', { name })}
        min={1}
        value={line.packCount}
        onChange={packCount.field.onChange}
      />
    </Row>
  );
  const conversion = (
    <Text variant="secondary" color="muted" align={isTable ? 'center' : 'left'}>
      {formatConversion(quantity, line.packSize, unit)}
    </Text>
  );
  const total = (
    <Text variant="bodyStrong" isTabular>
      {formatMoney(calculateLineValue(line, quantity, currencyDigits).toFixed())}
    </Text>
  );
  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={t('orders.editor.remove', { name })}
      onPress={() => onRemove(index)}
    />
  );

  return (
    <LineFrame name={name}>
      {isTable ? (
        <Row gap="md">
          {title}
          <TableCell column={PRICE_COLUMN}>{priceButton}</TableCell>
          <TableCell column={QUANTITY_COLUMN}>
            {stepper}
            {conversion}
          </TableCell>
          <TableCell column={TOTAL_COLUMN}>{total}</TableCell>
          {removeButton}
        </Row>
      ) : (
        <Column gap="xs">
          <Row align="flex-start">
            {title}
            {removeButton}
          </Row>
          <Row>{priceButton}</Row>
          <Row wrap justify="space-between">
            {stepper}
            {total}
          </Row>
          {conversion}
        </Column>
      )}
      {error?.message ? <FieldError message={error.message} /> : null}
    </LineFrame>
  );
});

const styles = StyleSheet.create({
  priceButton: { flexShrink: 1, marginHorizontal: -spacing.sm },
});
