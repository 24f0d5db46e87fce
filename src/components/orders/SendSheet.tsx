import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Banner, FormSwitchRow, QueryState, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSendOrder } from '@/hooks/useOrderMutations';
import { useOrder } from '@/hooks/useOrders';
import type { PurchaseOrder, SendOrderInput } from '@/services/api/generated';

import { ExpectedDateField } from './ExpectedDateField';

interface SendSheetProps {
  orderId: string;
  onClose: () => void;
}

/** Loads the order, because a list row does not hold the vendor's email address. */
export function SendSheet({ orderId, onClose }: SendSheetProps) {
  const { t } = useTranslation();
  const query = useOrder(orderId);

  if (query.data) return <SendForm order={query.data} onClose={onClose} />;
  return (
    <Sheet title={t('orders.actions.send')} onClose={onClose}>
      <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() => null}
      </QueryState>
    </Sheet>
  );
}

function SendForm({ order, onClose }: { order: PurchaseOrder; onClose: () => void }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const { refNo, vendorName, vendorEmail } = order;
  const form = useForm<SendOrderInput>({
    defaultValues: { emailToVendor: vendorEmail !== '', expectedDate: order.expectedDate },
  });
  const sendsEmail = useWatch({ control: form.control, name: 'emailToVendor' });
  const submission = useFormSubmit(form, useSendOrder(order), () => {
    onClose();
    announceSuccess(
      t(sendsEmail ? 'orders.toasts.emailed' : 'orders.toasts.sent', { refNo, vendorName }),
    );
  });

  return (
    <Sheet
      title={t('orders.send.title', { refNo })}
      subtitle={vendorName}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={
        <SubmitBar
          {...submission}
          label={t(sendsEmail ? 'orders.send.emailAndMark' : 'orders.actions.send')}
        />
      }
    >
      <Controller
        control={form.control}
        name="expectedDate"
        render={({ field, fieldState }) => (
          <ExpectedDateField
            value={field.value ?? null}
            // Sending can set a date but not remove one, so "No date" restores the order's own.
            onChange={(date) => field.onChange(date ?? order.expectedDate)}
            error={fieldState.error?.message}
          />
        )}
      />
      {vendorEmail ? (
        <FormSwitchRow
          control={form.control}
          name="emailToVendor"
          label={t('orders.send.email')}
          description={vendorEmail}
        />
      ) : (
        <Banner tone="info" message={t('orders.send.noEmail', { vendorName })} />
      )}
      <Text variant="secondary">{t('orders.send.warning')}</Text>
    </Sheet>
  );
}
