import { t } from 'i18next';
import { useCallback } from 'react';

import { type Action, showToast } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useUndoStockMovement } from '@/hooks/useStockMutations';
import { getErrorMessage } from '@/services/api/ApiError';
import type { StockLevel } from '@/services/api/generated';

import { formatLevelName } from './stockLevelText';

/** Reverses an adjustment and reports the result in a toast. */
export function useAdjustmentUndo() {
  const { haptics } = useDeviceServices();
  const { mutateAsync: undoMovement, isPending: isUndoing } = useUndoStockMovement();

  const undoAdjustment = useCallback(
    async (movementId: string) => {
      try {
        const level = await undoMovement(movementId);
        haptics.notifySuccess();
        showToast({
          message: t('inventory.undo.success', {
            name: formatLevelName(level),
            onHand: level.onHand,
          }),
        });
      } catch (error) {
        haptics.notifyError();
        showToast({
          tone: 'error',
          message: t('inventory.undo.failure', { cause: getErrorMessage(error) }),
        });
      }
    },
    [haptics, undoMovement],
  );

  /** Returns the toast action for the response of an adjustment. */
  const createUndoAction = useCallback(
    ({ movementId }: StockLevel): Action | undefined =>
      movementId
        ? { label: t('common.actions.undo'), onPress: () => void undoAdjustment(movementId) }
        : undefined,
    [undoAdjustment],
  );

  return { undoAdjustment, createUndoAction, isUndoing };
}
