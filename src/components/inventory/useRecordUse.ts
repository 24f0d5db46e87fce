import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useRef } from 'react';

import { showToast } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { getConflictingLevel, getNewestLevel } from '@/hooks/stockCache';
import { useAdjustStock } from '@/hooks/useStockMutations';
import { ApiError, getErrorMessage } from '@/services/api/ApiError';
import type { StockLevel } from '@/services/api/generated';
import { formatQuantity } from '@/utils/unit';

import { formatLevelName } from './stockLevelText';
import { useAdjustmentUndo } from './useAdjustmentUndo';

/** `retryLevel` is the row to resend with, and is absent when a retry cannot succeed. */
function describeFailure(error: unknown, level: StockLevel, unsentCount: number) {
  const quantity = formatQuantity(unsentCount, level.unit);
  const currentLevel = getConflictingLevel(error);
  if (currentLevel) {
    const cause = t('inventory.useOne.conflict', { onHand: currentLevel.onHand });
    return {
      message: t('inventory.useOne.notRecorded', { quantity, cause }),
      retryLevel: currentLevel,
    };
  }
  const cause = getErrorMessage(error);
  if (error instanceof ApiError && error.isConnectionFailure) {
    // The write may have been applied. Resending its version reuses its idempotency key.
    return { message: t('inventory.useOne.notConfirmed', { quantity, cause }), retryLevel: level };
  }
  return { message: t('inventory.useOne.notRecorded', { quantity, cause }) };
}

/**
 * Returns the handler of Use 1. Taps on a row are queued, and each is sent with the version from the
 * previous response. A failure ends the queue and reports every tap that it still held.
 */
export function useRecordUse(): (level: StockLevel) => void {
  const queryClient = useQueryClient();
  const { haptics } = useDeviceServices();
  const { mutateAsync: adjustStock } = useAdjustStock();
  const { createUndoAction } = useAdjustmentUndo();
  const queuesByLevelId = useRef(new Map<string, { tapCount: number }>());

  return useCallback(
    (tappedLevel) => {
      function enqueueTaps(level: StockLevel, tapCount: number) {
        const activeQueue = queuesByLevelId.current.get(level.id);
        if (activeQueue) activeQueue.tapCount += tapCount;
        else void sendQueue(level, { tapCount });
      }

      async function sendQueue(level: StockLevel, queue: { tapCount: number }) {
        queuesByLevelId.current.set(level.id, queue);
        try {
          while (queue.tapCount > 0) {
            level = await adjustStock({ level, quantity: -1, reason: 'used' });
            queue.tapCount -= 1;
          }
          haptics.notifySuccess();
          showToast({
            message: t('inventory.useOne.success', {
              name: formatLevelName(level),
              onHand: level.onHand,
            }),
            action: createUndoAction(level),
          });
        } catch (error) {
          const { message, retryLevel } = describeFailure(error, level, queue.tapCount);
          haptics.notifyError();
          showToast({
            tone: 'error',
            message,
            action: retryLevel && {
              label: t('common.actions.retry'),
              onPress: () => enqueueTaps(retryLevel, queue.tapCount),
            },
          });
        } finally {
          queuesByLevelId.current.delete(level.id);
        }
      }

      haptics.notifySelection();
      enqueueTaps(getNewestLevel(queryClient, tappedLevel), 1);
    },
    [adjustStock, createUndoAction, haptics, queryClient],
  );
}
