import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, QuantityStepper, Sheet, showToast, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetStockThreshold } from '@/hooks/useStockMutations';
import type { StockLevel } from '@/services/api/generated';
import { zSetStockThresholdInput } from '@/services/api/generated/zod.gen';
import { joinDetails } from '@/utils/joinDetails';

import { MAX_QUANTITY } from './adjustmentForm';
import { ChangePreview } from './ChangePreview';
import { SheetFooter } from './SheetFooter';
import { formatLevelName } from './stockLevelText';
import { useStockLevelSubmit } from './useStockLevelSubmit';

const thresholdSchema = zSetStockThresholdInput.pick({ reorderThreshold: true });

export function ThresholdSheet({
  level: cachedLevel,
  onClose,
}: {
  level: StockLevel;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const setThreshold = useSetStockThreshold();
  const form = useForm({
    resolver: zodResolver(thresholdSchema),
    defaultValues: { reorderThreshold: cachedLevel.reorderThreshold },
  });
  const { isDirty, isSubmitting } = form.formState;
  const { field, fieldState } = useController({ control: form.control, name: 'reorderThreshold' });
  const threshold = field.value;
  const isAlertEnabled = threshold > 0;

  const { level, failure, submitForm } = useStockLevelSubmit(
    form,
    cachedLevel,
    async (baseLevel, values) => {
      await setThreshold.mutateAsync({ level: baseLevel, ...values });
      onClose();
      showToast({
        message: isAlertEnabled
          ? t('inventory.threshold.success', { threshold })
          : t('inventory.threshold.successOff'),
      });
    },
  );

  return (
    <Sheet
      title={t('inventory.detail.editThreshold')}
      subtitle={joinDetails(level.locationName, formatLevelName(level))}
      onClose={onClose}
      isDirty={isDirty}
      isBusy={isSubmitting}
      footer={
        <SheetFooter
          submitLabel={
            isAlertEnabled
              ? t('inventory.threshold.submit', { threshold })
              : t('inventory.threshold.submitOff')
          }
          hasChange={threshold !== level.reorderThreshold}
          isSubmitting={isSubmitting}
          failure={failure}
          onSubmit={submitForm}
        />
      }
    >
      <QuantityStepper
        label={t('inventory.threshold.label')}
        value={threshold}
        onChange={field.onChange}
        max={MAX_QUANTITY}
      />
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <ChangePreview level={level} field="reorderThreshold" nextValue={threshold} />
      <Text variant="secondary">
        {isAlertEnabled
          ? t('inventory.threshold.hint', {
              quantity: formatQuantity(threshold, level.unit),
              onHand: level.onHand,
            })
          : t('inventory.threshold.hintOff')}
      </Text>
    </Sheet>
  );
}
