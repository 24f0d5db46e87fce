import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Meter, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseOrderHeader } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import { OrderStatusBadges } from './OrderStatusBadges';
import { hasBeenSent, isAwaitingGoods } from './orderStatuses';
import { OrderTotals } from './OrderTotals';

interface OrderRowProps {
  order: PurchaseOrderHeader;
  /** Absent when the member may not open orders. */
  onPress?: () => void;
  showsVendor?: boolean;
  /** Lays the row out as one line, which needs about 700 points. */
  isWide?: boolean;
  /** The button for the order's next action. */
  action?: ReactNode;
}

export function OrderRow({
  order,
  onPress,
  showsVendor = true,
  isWide = false,
  action,
}: OrderRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const hasInlineTotal = !isWide && !hasBeenSent(order.status);
  const details = joinDetails(
    order.locationName,
    t('orders.itemCount', { count: order.lineCount }),
    order.expectedDate && isAwaitingGoods(order.status)
      ? t('orders.row.expected', { date: formatDate(order.expectedDate) })
      : t('orders.row.created', { name: order.createdByName, date: formatDate(order.createdAt) }),
  );

  const content = (
    <>
      <Column gap="xs" style={isWide && styles.fill}>
        <Row wrap justify={isWide ? 'flex-start' : 'space-between'}>
          <Text variant="bodyStrong">{order.refNo}</Text>
          <OrderStatusBadges order={order} />
        </Row>
        <Row wrap justify="space-between">
          {showsVendor && (
            <Text numberOfLines={2} style={styles.vendor}>
              {order.vendorName}
            </Text>
          )}
          {hasInlineTotal && (
            <Text variant="bodyStrong" isTabular>
              {formatMoney(order.total)}
            </Text>
          )}
        </Row>
        <Text variant="secondary">{details}</Text>
      </Column>
      {!hasInlineTotal && (
        <View style={isWide && styles.wideAmounts}>
          <OrderAmounts order={order} />
        </View>
      )}
    </>
  );
  const contentStyle = [styles.content, isWide && styles.wideContent];

  return (
    <View style={isWide && styles.wideRow}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {isWide && <View style={styles.wideAction}>{action}</View>}
      {!isWide && action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

function OrderAmounts({ order }: { order: PurchaseOrderHeader }) {
  const total = new Big(order.total);
  return (
    <Column gap="sm">
      <OrderTotals order={order} isSpread variant="bodyStrong" />
      {order.status === 'partially_received' && total.gt(0) && (
        <Meter fraction={total.minus(order.outstandingTotal).div(total).toNumber()} tone="amber" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  vendor: { flexShrink: 1 },
  content: { padding: spacing.lg, gap: spacing.md },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  wideContent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  wideAmounts: { width: 300 },
  wideAction: { width: 148, paddingRight: spacing.lg },
});
