import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Card, FormSelectField, Row, SelectField } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useVendorNames } from '@/hooks/useVendorNames';
import type { PurchaseOrder } from '@/services/api/generated';

import { ExpectedDateField } from '../ExpectedDateField';

import type { OrderFormReturn } from './orderForm';

interface OrderFieldsProps {
  form: OrderFormReturn;
  draft: PurchaseOrder | undefined;
}

export function OrderFields({ form, draft }: OrderFieldsProps) {
  const { t } = useTranslation();
  const { locations } = useSelectedLocation();
  const { data: vendors = [] } = useVendorNames();
  const [hasKeptPrices, setHasKeptPrices] = useState(false);

  const vendorOptions = vendors.map(({ id, name }) => ({ value: id, label: name }));
  // A draft keeps its vendor after that vendor is archived.
  if (draft && !vendors.some(({ id }) => id === draft.vendorId)) {
    vendorOptions.unshift({ value: draft.vendorId, label: draft.vendorName });
  }

  /** One vendor's item numbers would name the wrong goods on an order to another. */
  function clearItemNumbers() {
    const lines = form.getValues('lines');
    if (lines.length === 0) return;
    form.setValue(
      'lines',
      lines.map((line) => ({ ...line, vendorItemNumber: '' })),
    );
    setHasKeptPrices(true);
  }

  return (
    <Card>
      <Row wrap gap="lg" align="flex-start">
        <Controller
          control={form.control}
          name="vendorId"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('orders.fields.vendor')}
              options={vendorOptions}
              value={field.value}
              error={fieldState.error?.message}
              onChange={(vendorId) => {
                if (vendorId === field.value) return;
                field.onChange(vendorId);
                form.clearErrors('vendorId');
                clearItemNumbers();
              }}
              style={styles.wideField}
            />
          )}
        />
        <FormSelectField
          control={form.control}
          name="locationId"
          label={t('orders.fields.location')}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          style={styles.field}
        />
        <Controller
          control={form.control}
          name="expectedDate"
          render={({ field, fieldState }) => (
            <ExpectedDateField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              style={styles.field}
            />
          )}
        />
      </Row>
      {hasKeptPrices && <Banner tone="warning" message={t('orders.editor.vendorChanged')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideField: { flexGrow: 2, flexShrink: 1, flexBasis: 240 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
