import { useTranslation } from 'react-i18next';

import { Row, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { OrderLine, OrderStatus, PurchaseOrder } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import { LastPriceNote } from '../LastPriceNote';
import { LineQuantities, useQuantityHeadings } from '../LineQuantities';
import { formatLineName, LineFrame, LinesHeader, LineTitle, TableCell } from '../lineTable';
import { useHasTableLayout } from '../useHasTableLayout';
import { usePackText } from '../usePackText';
import { VarianceBadge } from '../VarianceBadge';

const TOTAL_COLUMN = { width: 120 };

export function OrderLinesHeader({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const quantityHeadings = useQuantityHeadings();
  return (
    <LinesHeader
      lineCount={order.lines.length}
      headings={[...quantityHeadings, [t('orders.totals.total'), TOTAL_COLUMN]]}
    />
  );
}

export function OrderLineRow({ line, status }: { line: OrderLine; status: OrderStatus }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatConversion, formatPackPrice } = usePackText();
  const isTable = useHasTableLayout();
  const name = formatLineName(line);
  // A shortfall is only a variance once nothing more will arrive.
  const hasVariance = line.variance > 0 || (line.variance < 0 && status === 'reconciled');
  const price = formatPackPrice(line, line.unit);
  const pricing = joinDetails(
    line.packSize > 1 ? formatConversion(line.qtyOrdered, line.packSize, line.unit) : undefined,
    isTable ? price : undefined,
  );

  const title = (
    <LineTitle name={name} sku={line.sku} vendorItemNumber={line.vendorItemNumber}>
      {pricing !== '' && (
        <Text variant="secondary" color="muted">
          {pricing}
        </Text>
      )}
      {line.lastPrice && line.priceIncreasePercent && (
        <LastPriceNote
          lastPrice={line.lastPrice}
          unit={line.unit}
          increasePercent={line.priceIncreasePercent}
        />
      )}
      {(hasVariance || line.flagged || !!line.flagNote) && (
        <Row wrap>
          {hasVariance && <VarianceBadge variance={line.variance} />}
          <Text variant="secondary" color={line.flagged ? 'red' : 'muted'}>
            {line.flagged
              ? t(line.flagNote ? 'orders.lines.flaggedWithNote' : 'orders.lines.flagged', {
                  note: line.flagNote,
                })
              : line.flagNote}
          </Text>
        </Row>
      )}
    </LineTitle>
  );
  const total = (
    <Text variant="bodyStrong" isTabular>
      {formatMoney(line.total)}
    </Text>
  );

  if (!isTable) {
    return (
      <LineFrame name={name} isHighlighted={hasVariance}>
        <Row>{title}</Row>
        <Row wrap justify="space-between">
          <Text color="muted">{price}</Text>
          {total}
        </Row>
        <LineQuantities line={line} />
      </LineFrame>
    );
  }
  return (
    <LineFrame name={name} isHighlighted={hasVariance}>
      <Row gap="md">
        {title}
        <LineQuantities line={line} />
        <TableCell column={TOTAL_COLUMN}>{total}</TableCell>
      </Row>
    </LineFrame>
  );
}
