import { useTranslation } from 'react-i18next';

import { Card, Column, ListRow, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transfer, TransferLine, TransferStatus } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';
import { joinDetails } from '@/utils/joinDetails';

import { LineNotice } from '../LineNotice';
import { describeAvailability } from '../transferText';

/** Names the quantity that a line shows in each status. */
const quantityStages = {
  requested: 'requested',
  approved: 'requested',
  rejected: 'requested',
  cancelled: 'requested',
  in_transit: 'sent',
  completed: 'arrived',
} as const satisfies Record<TransferStatus, string>;

function LineRow({ transfer, line }: { transfer: Transfer; line: TransferLine }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { qtyRequested, qtySent, available, unit } = line;
  const quantity = line.qtyReceived ?? qtySent;
  const lostCount = qtySent - quantity;
  const isAwaitingDispatch = transfer.status === 'requested' || transfer.status === 'approved';
  const location = transfer.fromLocationName;

  return (
    <ListRow
      title={formatItemName(line.productName, line.variantName)}
      subtitle={joinDetails(line.sku, unit)}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="figure">{formatNumber(quantity)}</Text>
          <Text variant="secondary">
            {t(`transfers.line.stages.${quantityStages[transfer.status]}`)}
          </Text>
        </Column>
      }
    >
      {isAwaitingDispatch && (
        <LineNotice {...describeAvailability({ location, available, quantity, unit })} />
      )}
      {qtySent < qtyRequested && (
        <LineNotice text={t('transfers.line.requested', { count: qtyRequested })} />
      )}
      {lostCount > 0 && (
        <LineNotice
          isWarning
          text={joinDetails(
            t('transfers.line.sent', { count: qtySent }),
            t('transfers.line.lost', { count: lostCount }),
          )}
        />
      )}
    </ListRow>
  );
}

export function TransferLinesCard({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  return (
    <Card variant="rows" title={t('transfers.detail.items')}>
      {transfer.lines.map((line) => (
        <LineRow key={line.id} transfer={transfer} line={line} />
      ))}
    </Card>
  );
}
