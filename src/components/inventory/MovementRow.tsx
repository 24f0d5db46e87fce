import { useTranslation } from 'react-i18next';

import { useSourceLink } from '@/components/documents/useSourceLink';
import { Button, Column, Icon, ListRow, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StockMovement } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import { useAdjustmentUndo } from './useAdjustmentUndo';

export function MovementRow({ movement }: { movement: StockMovement }) {
  const { t } = useTranslation();
  const { formatSignedNumber, formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const { undoAdjustment, isUndoing } = useAdjustmentUndo();
  const openSource = useSourceLink(movement);

  const reason = t(`inventory.reasons.${movement.reason}`, { source: movement.sourceLabel });
  const title = movement.isReversal ? t('inventory.history.reversal', { reason }) : reason;
  const quantity = formatSignedNumber(movement.quantity);
  const importFileName = movement.sourceType === 'import' ? movement.sourceLabel : undefined;

  return (
    <ListRow
      title={title}
      onPress={openSource}
      subtitle={joinDetails(movement.memberName, formatTimestamp(movement.at), importFileName)}
      trailing={
        <>
          {movement.isReversed && (
            <StatusBadge label={t('inventory.history.reversed')} tone="gray" />
          )}
          {movement.allowedActions.includes('undo') && (
            <Button
              variant="text"
              label={t('common.actions.undo')}
              accessibilityLabel={t('inventory.undo.label', { title, quantity })}
              isLoading={isUndoing}
              disabled={!isOnline}
              onPress={() => void undoAdjustment(movement.id)}
            />
          )}
          {openSource && <Icon name="open-outline" size={18} color="secondary" />}
          <Column gap="none" align="flex-end">
            <Text variant="bodyStrong" isTabular color={movement.quantity > 0 ? 'green' : 'text'}>
              {quantity}
            </Text>
            <Text variant="secondary" isTabular>
              {t('inventory.history.balance', { onHand: movement.onHandAfter })}
            </Text>
          </Column>
        </>
      }
    >
      {movement.note ? (
        <Text variant="secondary" color="muted">
          {t('inventory.history.note', { note: movement.note })}
        </Text>
      ) : null}
    </ListRow>
  );
}
