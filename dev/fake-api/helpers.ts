import type { ErrorResponse } from './types';

/** Thrown by a handler to answer with an error response. */
export class FakeHttpError extends Error {
  constructor(readonly response: ErrorResponse) {
    super(response.message);
  }
}

/** Returns the row with this id, or answers 404. */
export function getRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new FakeHttpError({ status: 404, code: 'not_found', message: 'Not found' });
  return row;
}

/** Returns one page of `items`. The cursor is the index of the page's first item. */
export function getPage<Item>(items: Item[], query: { cursor?: string; limit?: number }) {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + (query.limit ?? 50);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
