import type { StockLevel, StockMovement } from '@/services/api/generated';

import { getPage, getRow } from '../helpers';
import type { FakeRows } from '../rows';
import { buildStockMovement } from '../stockBuilders';
import type { FakeHandlers } from '../types';

const listLevelsAt = (rows: FakeRows, locationId: string | undefined) =>
  rows.stockLevels.filter((level) => !locationId || level.locationId === locationId);

const isOutOfStock = (level: StockLevel) => level.isLow && level.onHand === 0;

function updateLevel(rows: FakeRows, level: StockLevel, changes: Partial<StockLevel>) {
  const updatedLevel = { ...level, ...changes, version: level.version + 1 };
  rows.stockLevels = rows.stockLevels.map((row) => (row === level ? updatedLevel : row));
  return updatedLevel;
}

function addMovement(
  rows: FakeRows,
  id: string,
  fields: Partial<StockMovement> & { quantity: number },
) {
  const level = getRow(rows.stockLevels, id);
  const movement = buildStockMovement({ ...fields, onHandAfter: level.onHand + fields.quantity });
  rows.stockMovements[id] = [movement, ...(rows.stockMovements[id] ?? [])];
  return { ...updateLevel(rows, level, { onHand: movement.onHandAfter }), movementId: movement.id };
}

export const stockHandlers: FakeHandlers = {
  listStockLevels: ({ query }, rows) =>
    getPage(
      listLevelsAt(rows, query.locationId).filter(
        (level) =>
          `${level.productName} ${level.sku}`.includes(query.search ?? '') &&
          (!query.categoryId || level.categoryId === query.categoryId) &&
          (!query.lowStock || level.isLow) &&
          (!query.outOfStock || isOutOfStock(level)),
      ),
      query,
    ),

  getStockSummary({ query }, rows) {
    const levels = listLevelsAt(rows, query.locationId);
    return {
      totals: {
        itemCount: levels.length,
        unitCount: levels.reduce((sum, level) => sum + level.onHand, 0),
        value: '0.00',
        lowStockCount: levels.filter((level) => level.isLow).length,
        outOfStockCount: levels.filter(isOutOfStock).length,
      },
      locations: [],
    };
  },

  getStockLevel: ({ path }, rows) => getRow(rows.stockLevels, path.id),

  getIncomingStock: () => ({ onOrder: 0, inTransit: 0 }),

  listOtherLocationQuantities({ path }, rows) {
    const { variantId } = getRow(rows.stockLevels, path.id);
    const items = rows.stockLevels
      .filter((level) => level.variantId === variantId && level.id !== path.id)
      .map(({ id, locationId, locationName, onHand }) => ({
        stockLevelId: id,
        locationId,
        locationName,
        onHand,
      }));
    return { items, nextCursor: null };
  },

  listStockMovements: ({ path, query }, rows) => getPage(rows.stockMovements[path.id] ?? [], query),

  adjustStock: ({ path, body }, rows) =>
    addMovement(rows, path.id, {
      quantity: body.quantity,
      reason: body.reason,
      note: body.note ?? '',
    }),

  setStockThreshold: ({ path, body }, rows) =>
    updateLevel(rows, getRow(rows.stockLevels, path.id), {
      reorderThreshold: body.reorderThreshold,
    }),

  undoStockMovement({ path }, rows) {
    const movements = Object.entries(rows.stockMovements).flatMap(([stockLevelId, history]) =>
      history.map((movement) => ({ ...movement, stockLevelId })),
    );
    const { stockLevelId, quantity, reason } = getRow(movements, path.id);
    return addMovement(rows, stockLevelId, { quantity: -quantity, reason, isReversal: true });
  },
};
