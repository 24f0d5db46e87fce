import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { Button, ChipGroup, Column, FormTextField, Row, Sheet, Text } from '@/components/ui';
import { useMember } from '@/context/SessionContext';
import { useVariantOptions } from '@/hooks/useVariantOptions';
import { zOrderLineInput, zPackSize } from '@/services/api/generated/zod.gen';
import { costSchema } from '@/utils/costSchema';

import { LastPriceNote } from '../LastPriceNote';
import { calculatePriceIncrease, calculateUnitCost } from '../packPricing';
import { usePackText } from '../usePackText';

import type { LineValues } from './orderForm';

const packFormSchema = z.object({
  packSize: z
    .string()
    .trim()
    .regex(/^\d+$/, { error: () => translate('errors.validation.integer') })
    .transform(Number)
    .pipe(zPackSize),
  packPrice: costSchema,
  vendorItemNumber: zOrderLineInput.shape.vendorItemNumber.unwrap(),
});

interface PackSheetProps {
  line: LineValues;
  vendorId: string;
  onSave: (line: LineValues) => void;
  onClose: () => void;
}

export function PackSheet({ line, vendorId, onSave, onClose }: PackSheetProps) {
  const { t } = useTranslation();
  const { currency } = useMember().organization;
  const { formatConversion, formatPackPrice } = usePackText();
  const { name, unit, lastPrice } = line.item;
  const options = useVariantOptions({ variantId: line.variantId, vendorId }).items;
  const vendorItems = options[0]?.vendorItems ?? [];
  const form = useForm({
    resolver: zodResolver(packFormSchema),
    defaultValues: {
      packSize: String(line.packSize),
      packPrice: line.packPrice,
      vendorItemNumber: line.vendorItemNumber,
    },
  });
  const pack = packFormSchema.safeParse(useWatch({ control: form.control })).data;

  /** The fewest packs that still cover the quantity ordered so far. */
  const countPacks = (packSize: number) => Math.ceil((line.packCount * line.packSize) / packSize);

  function selectVendorItem(itemId: string) {
    const item = vendorItems.find(({ id }) => id === itemId);
    if (!item) return;
    form.reset(
      {
        packSize: String(item.packSize),
        packPrice: item.packPrice,
        vendorItemNumber: item.itemNumber,
      },
      { keepDefaultValues: true },
    );
  }

  const savePack = form.handleSubmit((values) => {
    onSave({ ...line, ...values, packCount: countPacks(values.packSize) });
    onClose();
  });

  return (
    <Sheet
      title={t('orders.editor.packAndPrice')}
      subtitle={name}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.actions.apply')} onPress={savePack} />}
    >
      {vendorItems.length > 0 && (
        <ChipGroup
          label={t('orders.pack.vendorPacks')}
          options={vendorItems.map((item) => ({
            value: item.id,
            label: formatPackPrice(item, unit),
          }))}
          value={
            vendorItems.find(
              (item) => item.packSize === pack?.packSize && item.packPrice === pack.packPrice,
            )?.id
          }
          onChange={selectVendorItem}
        />
      )}
      <Row gap="md" align="flex-start">
        <FormTextField
          control={form.control}
          name="packSize"
          label={t('orders.pack.size')}
          hint={t('orders.pack.sizeHint')}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.field}
        />
        <FormTextField
          control={form.control}
          name="packPrice"
          label={t('orders.pack.price')}
          prefix={currency}
          inputMode="decimal"
          selectTextOnFocus
          style={styles.field}
        />
      </Row>
      <FormTextField
        control={form.control}
        name="vendorItemNumber"
        label={t('orders.pack.itemNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {pack && (
        <Column gap="xs">
          <Text variant="bodyStrong">
            {t('orders.pack.preview', {
              quantity: formatConversion(
                countPacks(pack.packSize) * pack.packSize,
                pack.packSize,
                unit,
              ),
              price: formatPackPrice(
                { packSize: 1, packPrice: calculateUnitCost(pack).toFixed() },
                unit,
              ),
            })}
          </Text>
          {lastPrice && (
            <LastPriceNote
              lastPrice={lastPrice}
              unit={unit}
              increasePercent={calculatePriceIncrease(pack, lastPrice)}
            />
          )}
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
