import { useTranslation } from 'react-i18next';

import { Banner, FormTextField, Sheet, Text } from '@/components/ui';
import { confirmTransfer, type TransferLine } from '@/services/api/generated';
import { formatQuantity } from '@/utils/unit';

import { formatRoute } from '../transferText';
import { StepFooter } from './StepFooter';
import { StepLines } from './StepLines';
import { type LineSheetProps, useLineStepForm } from './useLineStepForm';

export function ConfirmSheet(props: LineSheetProps) {
  const { t } = useTranslation();
  const { transfer, onClose } = props;
  const sentLines = props.lines.filter(({ qtySent }) => qtySent > 0);
  const form = useLineStepForm({
    ...props,
    lines: sentLines,
    action: 'confirm',
    sendRequest: ({ lines, note }) =>
      confirmTransfer({
        path: { id: transfer.id },
        body: {
          version: transfer.version,
          lines: lines.map(({ lineId, quantity }) => ({ lineId, qtyReceived: quantity })),
          note,
        },
      }),
  });
  const lostCount = form.lineValues.reduce(
    (sum, { quantity, maxQuantity }) => sum + Math.max(maxQuantity - quantity, 0),
    0,
  );
  const hasLoss = lostCount > 0;

  // Every line has a notice, so that a step does not move another line's button under the finger.
  function describeLoss({ qtySent, unit }: TransferLine, quantity: number) {
    if (quantity >= qtySent) return { text: t('transfers.confirm.noLoss') };
    const missingQuantity = formatQuantity(qtySent - quantity, unit);
    return { isWarning: true, text: t('transfers.confirm.missing', { quantity: missingQuantity }) };
  }

  const submitLabel = hasLoss
    ? t('transfers.confirm.submit', { received: form.totalQuantity, sent: transfer.totalSent })
    : t('transfers.confirm.submitAll');
  const preview = hasLoss ? (
    <Banner tone="warning" message={t('transfers.confirm.loss', { count: lostCount })} />
  ) : (
    <Banner
      tone="success"
      message={t('transfers.confirm.complete', { location: transfer.toLocationName })}
    />
  );

  return (
    <Sheet
      title={t('transfers.confirm.title', { refNo: transfer.refNo })}
      subtitle={formatRoute(transfer)}
      isDirty={form.isDirty}
      isBusy={form.isSubmitting}
      onClose={onClose}
      footer={
        <StepFooter form={form} submitLabel={submitLabel}>
          {!form.hasExcess && preview}
        </StepFooter>
      }
    >
      <Text variant="label" color="muted">
        {t('transfers.confirm.prompt')}
      </Text>
      <StepLines
        form={form}
        lines={sentLines}
        getCaption={({ qtySent, unit }) =>
          t('transfers.confirm.sent', { quantity: formatQuantity(qtySent, unit) })
        }
        getNotice={describeLoss}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('transfers.confirm.note')}
        placeholder={t('transfers.confirm.notePlaceholder')}
        isOptional
      />
    </Sheet>
  );
}
