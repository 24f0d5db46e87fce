import type { ImportPreview } from '@/services/api/generated';

import { DEFAULT_LOCATION_ID } from '../builders';
import { getRow } from '../helpers';
import type { FakeHandlers } from '../types';

/** A preview that adds one item and is ready to commit. */
export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    kind: 'products',
    fileName: 'stock.csv',
    isCommitted: false,
    locationId: DEFAULT_LOCATION_ID,
    columns: [
      { index: 0, header: 'Code', field: 'sku', samples: ['BIB-BL'] },
      { index: 1, header: 'Item', field: 'product_name', samples: ['Patient bibs'] },
      { index: 2, header: 'Qty', field: 'quantity', samples: ['40'] },
      { index: 3, header: 'Shelf count', field: 'ignored', samples: ['38'] },
    ],
    questions: [],
    blockers: [],
    summary: {
      rowCount: 1,
      createdCount: 1,
      updatedCount: 0,
      unchangedCount: 0,
      invalidRowCount: 0,
      totalQuantity: 40,
    },
    rows: [
      {
        rowNumber: 2,
        effect: 'create',
        sku: 'BIB-BL',
        productName: 'Patient bibs',
        variantName: '',
        quantity: 40,
      },
    ],
    errors: [],
    ...overrides,
  };
}

/** No file is parsed: an upload returns the first stored preview. */
export const importHandlers: FakeHandlers = {
  createImport: (_request, rows) => (rows.imports[0] ??= buildImportPreview()),

  previewImport({ path, body }, rows) {
    const preview = getRow(rows.imports, path.id);
    preview.kind = body.kind ?? preview.kind;
    preview.vendorId = body.vendorId ?? preview.vendorId;
    preview.locationId = body.locationId ?? preview.locationId;
    for (const column of preview.columns) {
      column.field =
        body.columns?.find(({ index }) => index === column.index)?.field ?? column.field;
    }
    for (const question of preview.questions) {
      question.answer = body.answers?.[question.key] ?? question.answer;
    }
    return preview;
  },

  commitImport: ({ path }, rows) =>
    Object.assign(getRow(rows.imports, path.id), { isCommitted: true }),
};
