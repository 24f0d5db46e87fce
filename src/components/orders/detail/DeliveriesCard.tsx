import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow, Row, Sheet, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { PurchaseOrder, Receipt } from '@/services/api/generated';

import { formatLineName } from '../lineTable';

export function DeliveriesCard({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatTimestamp } = useFormatters();
  const [openReceipt, setOpenReceipt] = useState<Receipt>();

  const formatTitle = ({ packingSlipNumber }: Receipt) =>
    packingSlipNumber
      ? t('orders.deliveries.slip', { packingSlipNumber })
      : t('orders.deliveries.noSlip');
  const formatSubtitle = ({ memberName, receivedAt }: Receipt) =>
    t('documents.timeline.event', { name: memberName, time: formatTimestamp(receivedAt) });
  const quantitiesByLineId = new Map(
    openReceipt?.lines.map(({ lineId, quantity }) => [lineId, quantity]),
  );

  return (
    <>
      <Card variant="rows" title={t('orders.deliveries.title')}>
        {order.receipts.map((receipt) => (
          <ListRow
            key={receipt.id}
            leading={<IconTile icon="cube-outline" tone="green" />}
            title={formatTitle(receipt)}
            subtitle={formatSubtitle(receipt)}
            hasChevron
            onPress={() => setOpenReceipt(receipt)}
          >
            <Text variant="secondary">
              {`${t('orders.itemCount', { count: receipt.lines.length })} · ${formatMoney(receipt.total)}`}
            </Text>
          </ListRow>
        ))}
      </Card>
      {openReceipt && (
        <Sheet
          title={formatTitle(openReceipt)}
          subtitle={formatSubtitle(openReceipt)}
          onClose={() => setOpenReceipt(undefined)}
        >
          {order.lines
            .filter((line) => quantitiesByLineId.has(line.id))
            .map((line) => (
              <Row key={line.id} wrap justify="space-between">
                <Text>{formatLineName(line)}</Text>
                <Text variant="bodyStrong" isTabular>
                  {formatQuantity(quantitiesByLineId.get(line.id) ?? 0, line.unit)}
                </Text>
              </Row>
            ))}
          {openReceipt.note !== '' && (
            <Text color="secondary">{t('activity.note', { note: openReceipt.note })}</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
