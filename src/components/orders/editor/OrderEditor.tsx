import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VariantPickerSheet } from '@/components/documents/VariantPickerSheet';
import { Button, Card, FormTextField, goBack, useUnsavedChangesGuard } from '@/components/ui';
import type { PurchaseOrderInput } from '@/services/api/generated';

import { LineListPage } from '../LineListPage';
import type { OrderSnapshot } from '../OrderStepGate';
import { useHasTableLayout } from '../useHasTableLayout';

import { AddItemsRow } from './AddItemsRow';
import { EditorFooter } from './EditorFooter';
import { EditorLine, EditorLinesHeader } from './EditorLine';
import { OptionPrice } from './OptionPrice';
import { OrderFields } from './OrderFields';
import { buildNewLine, orderFormSchema, type OrderFormValues } from './orderForm';
import { PackSheet } from './PackSheet';

interface OrderEditorProps {
  /** Absent for a new order. */
  snapshot?: OrderSnapshot;
  defaultValues: OrderFormValues;
}

export function OrderEditor({ snapshot, defaultValues }: OrderEditorProps) {
  const { t } = useTranslation();
  const form = useForm<OrderFormValues, unknown, PurchaseOrderInput>({
    resolver: zodResolver(orderFormSchema),
    defaultValues,
  });
  const { control } = form;
  const { fields, append, remove, update } = useFieldArray({ control, name: 'lines' });
  const [vendorId, locationId] = useWatch({ control, name: ['vendorId', 'locationId'] });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const [isPicking, setIsPicking] = useState(false);
  const [packLineIndex, setPackLineIndex] = useState<number>();
  const isTable = useHasTableLayout();
  const draft = snapshot?.order;

  // A link from another vendor's page reuses the open editor, and must not discard its input.
  const resetUntouchedForm = useEffectEvent(() => {
    if (!form.formState.isDirty && vendorId !== defaultValues.vendorId) form.reset(defaultValues);
  });
  useEffect(() => resetUntouchedForm(), [defaultValues.vendorId]);

  async function openPicker() {
    // The vendor decides which packs and prices the picker offers.
    if (await form.trigger('vendorId')) setIsPicking(true);
  }

  return (
    <>
      <LineListPage
        title={
          draft ? t('orders.editor.title', { refNo: draft.refNo }) : t('orders.editor.newTitle')
        }
        subtitle={t('orders.editor.subtitle')}
        onBack={() => goBack('/orders')}
        actions={
          isTable &&
          fields.length > 0 && (
            <Button
              variant="headerTonal"
              icon="add"
              label={t('orders.editor.addItems')}
              onPress={openPicker}
            />
          )
        }
        contentAbove={<OrderFields form={form} draft={draft} />}
        lines={fields}
        linesHeader={<EditorLinesHeader lineCount={fields.length} onAdd={openPicker} />}
        renderLine={(_field, index) => (
          <EditorLine
            control={control}
            index={index}
            onEditPack={setPackLineIndex}
            onRemove={remove}
          />
        )}
        linesFooter={
          <AddItemsRow control={control} isEmpty={fields.length === 0} onAdd={openPicker} />
        }
        contentBelow={
          <Card>
            <FormTextField
              control={control}
              name="note"
              label={t('orders.fields.note')}
              hint={t('orders.fields.noteHint')}
              isOptional
              multiline
            />
          </Card>
        }
        footer={<EditorFooter form={form} snapshot={snapshot} allowLeaving={allowLeaving} />}
      />
      {isPicking && (
        <VariantPickerSheet
          vendorId={vendorId}
          locationId={locationId || undefined}
          selectedVariantIds={fields.map(({ variantId }) => variantId)}
          onAdd={(option) => append(buildNewLine(option), { shouldFocus: false })}
          onRemove={(variantId) =>
            remove(fields.flatMap((line, index) => (line.variantId === variantId ? index : [])))
          }
          renderDetail={(option) => <OptionPrice option={option} />}
          onClose={() => setIsPicking(false)}
        />
      )}
      {packLineIndex !== undefined && (
        <PackSheet
          line={form.getValues(`lines.${packLineIndex}`)}
          vendorId={vendorId}
          onSave={(line) => update(packLineIndex, line)}
          onClose={() => setPackLineIndex(undefined)}
        />
      )}
      {discardDialog}
    </>
  );
}
