import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, FormSwitchRow, IconTile, Row, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseOrder } from '@/services/api/generated';

import { formatLineName } from '../lineTable';

import type { ReconcileFormControl } from './reconcileForm';
import { useReconciliationPreview } from './useReconciliationPreview';

interface ClosingEffectCardProps {
  control: ReconcileFormControl;
  order: PurchaseOrder;
}

export function ClosingEffectCard({ control, order }: ClosingEffectCardProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { corrections, shortfalls } = useReconciliationPreview(control, order);
  const [firstShortfall] = shortfalls;

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon="information-circle-outline" tone="blue" />
        <Column gap="xs" flex={1}>
          <Text variant="bodyStrong">
            {t(`orders.reconcile.effect.${corrections.length > 0 ? 'corrects' : 'keeps'}`, {
              locationName: order.locationName,
            })}
          </Text>
          {corrections.map(({ line, qtyReceived, onHand }) => (
            <Text key={line.id} variant="secondary" color={onHand < 0 ? 'red' : 'muted'}>
              {t(`orders.reconcile.effect.${onHand < 0 ? 'insufficient' : 'correction'}`, {
                name: formatLineName(line),
                receivedBefore: line.qtyReceived,
                receivedAfter: qtyReceived,
                onHandBefore: line.onHand,
                onHandAfter: onHand,
              })}
            </Text>
          ))}
          <Text variant="secondary" color="muted">
            {firstShortfall
              ? t('orders.reconcile.effect.shortfall', {
                  count: shortfalls.length,
                  name: formatLineName(firstShortfall.line),
                  quantity: formatQuantity(firstShortfall.quantity, firstShortfall.line.unit),
                })
              : t('orders.reconcile.effect.noShortfall')}
          </Text>
        </Column>
      </Row>
      {firstShortfall && (
        <>
          <Divider />
          <FormSwitchRow
            control={control}
            name="reorderShortfall"
            label={t('orders.reconcile.reorder')}
            description={t('orders.reconcile.reorderHint', { vendorName: order.vendorName })}
          />
        </>
      )}
    </Card>
  );
}
