import { useTranslation } from 'react-i18next';

import { Sheet, Text } from '@/components/ui';
import { dispatchTransfer, type TransferLine } from '@/services/api/generated';
import { formatQuantity } from '@/utils/unit';

import { sumQuantities } from '../transferQuantities';
import { describeAvailability, formatRoute } from '../transferText';
import { StepFooter } from './StepFooter';
import { StepLines } from './StepLines';
import { type LineSheetProps, useLineStepForm } from './useLineStepForm';

export function DispatchSheet(props: LineSheetProps) {
  const { t } = useTranslation();
  const { transfer, lines, onClose } = props;
  const form = useLineStepForm({
    ...props,
    action: 'dispatch',
    sendRequest: (values) =>
      dispatchTransfer({
        path: { id: transfer.id },
        body: {
          version: transfer.version,
          lines: values.lines.map(({ lineId, quantity }) => ({ lineId, qtySent: quantity })),
        },
      }),
  });

  function describeRemainder({ variantId, available, unit }: TransferLine) {
    const location = transfer.fromLocationName;
    const quantity = sumQuantities(form.lineValues.filter((line) => line.variantId === variantId));
    if (quantity === 0 || quantity > available) {
      return describeAvailability({ location, available, quantity, unit });
    }
    const after = available - quantity;
    return { text: t('transfers.dispatch.remaining', { location, before: available, after }) };
  }

  return (
    <Sheet
      title={t('transfers.dispatch.title', { refNo: transfer.refNo })}
      subtitle={formatRoute(transfer)}
      isDirty={form.isDirty}
      isBusy={form.isSubmitting}
      onClose={onClose}
      footer={
        <StepFooter
          form={form}
          submitLabel={t('transfers.dispatch.submit', { count: form.totalQuantity })}
          disabled={form.totalQuantity === 0}
        />
      }
    >
      <Text variant="label" color="muted">
        {t('transfers.dispatch.prompt')}
      </Text>
      <StepLines
        form={form}
        lines={lines}
        getCaption={({ qtyRequested, unit }) =>
          t('transfers.dispatch.requested', { quantity: formatQuantity(qtyRequested, unit) })
        }
        getNotice={describeRemainder}
      />
    </Sheet>
  );
}
