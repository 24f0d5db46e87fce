import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldError,
  FormChipGroup,
  FormTextField,
  QuantityStepper,
  SegmentedControl,
  Sheet,
  showToast,
} from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useAdjustStock } from '@/hooks/useStockMutations';
import type { StockLevel } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import {
  ADJUSTMENT_MODES,
  type AdjustmentMode,
  adjustmentSchema,
  type AdjustmentValues,
  getSignedQuantity,
  MAX_QUANTITY,
  REASONS_BY_MODE,
} from './adjustmentForm';
import { ChangePreview } from './ChangePreview';
import { SheetFooter } from './SheetFooter';
import { formatLevelName } from './stockLevelText';
import { useAdjustmentUndo } from './useAdjustmentUndo';
import { useStockLevelSubmit } from './useStockLevelSubmit';

export function AdjustSheet({
  level: cachedLevel,
  onClose,
}: {
  level: StockLevel;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const adjustStock = useAdjustStock();
  const { createUndoAction } = useAdjustmentUndo();
  const form = useForm<AdjustmentValues>({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { mode: 'remove', quantity: 1, reason: 'used', note: '' },
  });
  const { control, formState } = form;
  const [mode, quantity, reason] = useWatch({ control, name: ['mode', 'quantity', 'reason'] });
  const { level, failure, clearFailure, submitForm } = useStockLevelSubmit(
    form,
    cachedLevel,
    saveAdjustment,
  );
  const signedQuantity = getSignedQuantity(mode, quantity, level.onHand);

  async function saveAdjustment(baseLevel: StockLevel, values: AdjustmentValues) {
    const savedLevel = await adjustStock.mutateAsync({
      level: baseLevel,
      quantity: getSignedQuantity(values.mode, values.quantity, baseLevel.onHand),
      reason: values.reason,
      note: values.note || undefined,
    });
    onClose();
    showToast({
      message: t('inventory.adjust.success', {
        name: formatLevelName(savedLevel),
        before: baseLevel.onHand,
        after: savedLevel.onHand,
      }),
      action: createUndoAction(savedLevel),
    });
  }

  function changeQuantity(nextQuantity: number) {
    form.setValue('quantity', nextQuantity, { shouldDirty: true, shouldValidate: true });
    clearFailure();
  }

  function changeMode(nextMode: AdjustmentMode) {
    if (nextMode === mode) return;
    form.setValue('mode', nextMode);
    form.setValue('reason', REASONS_BY_MODE[nextMode][0]);
    // A count and a difference are different figures, so neither carries over to the other.
    if (nextMode === 'set') form.setValue('quantity', level.onHand);
    if (mode === 'set') form.setValue('quantity', 1);
    form.clearErrors();
    clearFailure();
  }

  return (
    <Sheet
      title={t('inventory.adjust.title')}
      subtitle={joinDetails(level.locationName, formatLevelName(level))}
      onClose={onClose}
      isDirty={formState.isDirty}
      isBusy={formState.isSubmitting}
      footer={
        <SheetFooter
          submitLabel={t(`inventory.adjust.submit.${mode}`, {
            quantity: formatQuantity(quantity, level.unit),
          })}
          hasChange={signedQuantity !== 0}
          isSubmitting={formState.isSubmitting}
          failure={failure}
          onSubmit={submitForm}
        />
      }
    >
      <SegmentedControl
        label={t('inventory.adjust.mode')}
        options={ADJUSTMENT_MODES.map((value) => ({
          value,
          label: t(`inventory.adjust.modes.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      <QuantityStepper
        label={t('inventory.adjust.quantity')}
        value={quantity}
        onChange={changeQuantity}
        min={mode === 'set' ? 0 : 1}
        max={MAX_QUANTITY}
      />
      {formState.errors.quantity?.message && (
        <FieldError message={formState.errors.quantity.message} />
      )}
      <ChangePreview level={level} field="onHand" nextValue={level.onHand + signedQuantity} />
      <FormChipGroup
        control={control}
        name="reason"
        label={t('inventory.adjust.reason')}
        options={REASONS_BY_MODE[mode].map((value) => ({
          value,
          label: t(`inventory.reasons.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('inventory.adjust.note')}
        placeholder={t('inventory.adjust.notePlaceholder')}
        isOptional={reason !== 'other'}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
