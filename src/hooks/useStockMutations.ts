import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  adjustStock,
  type AdjustStockInput,
  setStockThreshold,
  type StockLevel,
  undoStockMovement,
} from '@/services/api/generated';

import { getConflictingLevel, isUpdatedByStoreLevel, storeLevel } from './stockCache';

const STOCK_WRITE_KEY = ['stock', 'write'];

/** A write that answers with the changed row, or with the current row in a version conflict. */
function useStockMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: StockLevel }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: STOCK_WRITE_KEY,
    meta: { isQueryUpdated: isUpdatedByStoreLevel },
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (level) => storeLevel(queryClient, level),
    onError(error) {
      const currentLevel = getConflictingLevel(error);
      if (currentLevel) storeLevel(queryClient, currentLevel);
    },
  });
}

export function useAdjustStock() {
  return useStockMutation(
    ({ level, ...input }: { level: StockLevel } & Omit<AdjustStockInput, 'version'>) =>
      adjustStock({ path: { id: level.id }, body: { ...input, version: level.version } }),
  );
}

export function useSetStockThreshold() {
  return useStockMutation(
    ({ level, reorderThreshold }: { level: StockLevel; reorderThreshold: number }) =>
      setStockThreshold({
        path: { id: level.id },
        body: { reorderThreshold, version: level.version },
      }),
  );
}

export function useUndoStockMovement() {
  return useStockMutation((id: string) => undoStockMovement({ path: { id } }));
}

export function useIsSavingStock(): boolean {
  return useIsMutating({ mutationKey: STOCK_WRITE_KEY }) > 0;
}
