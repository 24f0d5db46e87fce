import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, FormTextField, goBack, Row, useUnsavedChangesGuard } from '@/components/ui';
import type { ReceiveInput } from '@/services/api/generated';

import { LineListPage } from '../LineListPage';
import { getOrderHref } from '../orderRoutes';
import { OrderStepGate, type OrderSnapshot } from '../OrderStepGate';

import { ReceiveFooter } from './ReceiveFooter';
import {
  buildEmptyLines,
  buildOutstandingLines,
  receiveFormSchema,
  type DeliveredLine,
  type ReceiveFormValues,
} from './receiveForm';
import { ReceiveLine, ReceiveLinesHeader } from './ReceiveLine';

export function ReceiveOrderPage() {
  return (
    <OrderStepGate step="receive">
      {(snapshot) => <ReceiveForm key={snapshot.order.id} snapshot={snapshot} />}
    </OrderStepGate>
  );
}

function ReceiveForm({ snapshot }: { snapshot: OrderSnapshot }) {
  const { t } = useTranslation();
  const { order } = snapshot;
  const form = useForm<ReceiveFormValues, unknown, ReceiveInput>({
    resolver: zodResolver(receiveFormSchema),
    defaultValues: { packingSlipNumber: '', note: '', lines: buildOutstandingLines(order.lines) },
  });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const setLines = (lines: DeliveredLine[]) =>
    form.reset({ ...form.getValues(), lines }, { keepDefaultValues: true });

  return (
    <>
      <LineListPage
        title={t('orders.receive.title', { refNo: order.refNo })}
        subtitle={t('orders.route', { from: order.vendorName, to: order.locationName })}
        onBack={() => goBack(getOrderHref(order.id))}
        contentAbove={
          <Card>
            <Row wrap gap="md" align="flex-end">
              <FormTextField
                control={form.control}
                name="packingSlipNumber"
                label={t('orders.receive.packingSlip')}
                isOptional
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="done"
                style={styles.slipField}
              />
              {order.lines.length > 1 && (
                <Row wrap style={styles.fillButtons}>
                  <Button
                    variant="secondary"
                    label={t('orders.receive.clearAll')}
                    onPress={() => setLines(buildEmptyLines(order.lines))}
                    style={styles.fillButton}
                  />
                  <Button
                    variant="secondary"
                    label={t('orders.receive.fillAll')}
                    onPress={() => setLines(buildOutstandingLines(order.lines))}
                    style={styles.fillButton}
                  />
                </Row>
              )}
            </Row>
          </Card>
        }
        lines={order.lines}
        linesHeader={<ReceiveLinesHeader lineCount={order.lines.length} />}
        renderLine={(line, index) => (
          <ReceiveLine control={form.control} line={line} index={index} />
        )}
        contentBelow={
          <Card>
            <FormTextField
              control={form.control}
              name="note"
              label={t('orders.receive.note')}
              isOptional
              multiline
            />
          </Card>
        }
        footer={
          <ReceiveFooter
            form={form}
            snapshot={snapshot}
            onReplaceLines={setLines}
            allowLeaving={allowLeaving}
          />
        }
      />
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  slipField: { flexGrow: 20, flexShrink: 1, flexBasis: 240 },
  fillButtons: { flexGrow: 1, flexShrink: 1 },
  fillButton: { flexGrow: 1 },
});
