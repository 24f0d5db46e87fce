import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Divider, Row, Text, useLayout } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseOrder } from '@/services/api/generated';

import { getOrderHref } from '../orderRoutes';
import { OrderStatusBadges } from '../OrderStatusBadges';
import { hasBeenSent } from '../orderStatuses';
import { OrderTotals } from '../OrderTotals';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="secondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

export function OrderSummaryCard({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { isCompact, isExpanded } = useLayout();
  const { reorderId, expectedDate } = order;
  const rejection = order.timeline.find(({ action }) => action === 'rejected');
  const isAwaitingOthers = order.status === 'submitted' && order.nextAction !== 'approve';
  const statusText = t(`orders.statuses.${order.status}`);
  const statusLabel = t('common.field.labelWithValue', {
    label: t('orders.detail.status'),
    value: order.isOverdue ? `${statusText}, ${t('orders.overdue')}` : statusText,
  });

  return (
    <Card>
      {/* A compact header has no room for the vendor and the location. */}
      {isCompact && <Text variant="cardTitle">{order.vendorName}</Text>}
      <Row wrap gap="md" align="flex-start">
        <View accessible role="group" aria-label={statusLabel} style={styles.fact}>
          <Text variant="secondary">{t('orders.detail.status')}</Text>
          <OrderStatusBadges order={order} />
        </View>
        <Fact
          label={t('orders.fields.expectedDate')}
          value={expectedDate ? formatDate(expectedDate) : t('orders.dates.none')}
        />
        {isCompact && <Fact label={t('orders.fields.location')} value={order.locationName} />}
        <Fact label={t('orders.detail.createdBy')} value={order.createdByName} />
        {hasBeenSent(order.status) && (
          <Fact label={t('orders.detail.owed')} value={formatMoney(order.receivedTotal)} />
        )}
      </Row>
      {order.note !== '' && (
        <View accessible>
          <Text variant="secondary">{t('orders.fields.note')}</Text>
          <Text>{order.note}</Text>
        </View>
      )}
      {!isExpanded && (
        <>
          <Divider />
          <OrderTotals order={order} isSpread />
        </>
      )}
      {isAwaitingOthers && <Banner tone="info" message={t('orders.detail.awaitingApproval')} />}
      {/* On a phone the timeline, which also holds the reason, is below the lines. */}
      {isCompact && rejection && (
        <Banner
          tone="warning"
          message={t('orders.detail.rejection', {
            name: rejection.memberName,
            reason: rejection.reason,
          })}
        />
      )}
      {reorderId && (
        <Banner
          tone="info"
          message={t('orders.detail.reordered', { refNo: order.reorderRefNo })}
          action={{
            label: t('orders.actions.open'),
            onPress: () => router.push(getOrderHref(reorderId)),
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: 120, gap: 2 } });
