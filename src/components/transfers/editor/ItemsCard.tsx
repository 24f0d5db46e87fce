import { Fragment, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VariantPickerSheet } from '@/components/documents/VariantPickerSheet';
import { Button, Card, Divider, FieldError, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Location, VariantOption } from '@/services/api/generated';

import { ItemLine } from './ItemLine';
import type { TransferFormState } from './transferFormValues';

function AvailableQuantity({ option: { onHand = 0 } }: { option: VariantOption }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <Text variant="bodyStrong" isTabular color={onHand > 0 ? 'text' : 'amber'}>
        {formatNumber(onHand)}
      </Text>
      <Text variant="secondary" color="muted">
        {t('transfers.editor.available')}
      </Text>
    </>
  );
}

export function ItemsCard({
  form,
  source,
}: {
  form: TransferFormState;
  source: Location | undefined;
}) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const { errors } = useFormState({ control: form.control });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const variantIds = fields.map(({ option }) => option.variant.id);
  const errorMessage = errors.lines?.message ?? errors.lines?.root?.message;

  return (
    <Card title={t('transfers.detail.items')}>
      {fields.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <ItemLine
            form={form}
            line={line}
            index={index}
            source={source}
            onRemove={() => remove(index)}
          />
        </Fragment>
      ))}
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        fields.length === 0 && <Text color="secondary">{t('transfers.editor.noItems')}</Text>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('transfers.editor.addItems')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <VariantPickerSheet
          subtitle={source && t('transfers.editor.pickerSubtitle', { location: source.name })}
          locationId={source?.id}
          selectedVariantIds={variantIds}
          renderDetail={source && ((option) => <AvailableQuantity option={option} />)}
          onAdd={(option) =>
            append(
              { option, optionLocationId: source?.id ?? '', quantity: 1 },
              { shouldFocus: false },
            )
          }
          onRemove={(variantId) => remove(variantIds.indexOf(variantId))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
