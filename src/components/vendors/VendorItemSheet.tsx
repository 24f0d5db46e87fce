import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/editing/FieldRow';
import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { calculateUnitCost } from '@/components/orders/packPricing';
import { Column, createStylesHook, FormTextField, Sheet, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useMember } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSaveVendorItem } from '@/hooks/useVendors';
import type { Vendor, VendorCatalogEntry } from '@/services/api/generated';
import { zPackSize, zVendorItemInput } from '@/services/api/generated/zod.gen';
import { costSchema } from '@/utils/costSchema';
import { digitsSchema } from '@/utils/digitsSchema';
import { formatItemName } from '@/utils/itemName';

import { LastPriceText } from './LastPriceText';
import { RemovePriceButton } from './RemovePriceButton';
import { useFormatPackPrice } from './useFormatPackPrice';

const itemSchema = zVendorItemInput.extend({
  packSize: digitsSchema.pipe(zPackSize),
  packPrice: costSchema,
});
const packSchema = itemSchema.pick({ packSize: true, packPrice: true }).transform((pack) => ({
  ...pack,
  unitCost: calculateUnitCost(pack).toFixed(),
}));

interface VendorItemSheetProps {
  vendor: Vendor;
  /** Without `item`, the sheet adds a price for the variant. */
  entry: VendorCatalogEntry;
  onClose: () => void;
}

export function VendorItemSheet({
  vendor,
  entry: { variant, item, lastPrice },
  onClose,
}: VendorItemSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useMember().organization;
  const { formatUnit } = useFormatters();
  const formatPackPrice = useFormatPackPrice();
  const announceSuccess = useAnnounceSuccess();
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: {
      variantId: variant.id,
      packSize: String(item?.packSize ?? 1),
      packPrice: item?.packPrice ?? '',
      itemNumber: item?.itemNumber ?? '',
    },
  });
  const submission = useFormSubmit(form, useSaveVendorItem(vendor.id, item?.id), () => {
    onClose();
    announceSuccess(t('vendors.price.saved'));
  });
  const { control } = form;
  const pack = packSchema.safeParse(useWatch({ control })).data;

  return (
    <Sheet
      title={t(item ? 'vendors.price.edit' : 'vendors.price.add')}
      subtitle={formatItemName(variant.productName, variant.name)}
      isDirty={form.formState.isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={
        <SubmitBar
          {...submission}
          label={t(item ? 'common.actions.saveChanges' : 'vendors.price.add')}
        />
      }
    >
      <FieldRow minFieldWidth={148}>
        <FormTextField
          control={control}
          name="packSize"
          label={t('vendors.price.packSize')}
          hint={t('vendors.price.packSizeHint', { units: formatUnit(2, variant.unit) })}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="packPrice"
          label={t('vendors.price.packPrice')}
          prefix={currency}
          inputMode="decimal"
        />
      </FieldRow>
      {(pack || lastPrice) && (
        <Column gap="xs" style={styles.result}>
          {pack && (
            <Text variant="bodyStrong" isTabular aria-live="polite">
              {formatPackPrice(pack, variant.unit)}
            </Text>
          )}
          {lastPrice && <LastPriceText lastPrice={lastPrice} vendorName={vendor.name} />}
        </Column>
      )}
      <FormTextField
        control={control}
        name="itemNumber"
        label={t('vendors.price.itemNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {item && <RemovePriceButton itemId={item.id} onRemoved={onClose} />}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ section }) => ({
  result: { padding: spacing.md, borderRadius: radius.control, backgroundColor: section.tint },
}));
