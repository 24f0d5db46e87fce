export interface CursorPage<Item> {
  items: Item[];
  nextCursor?: string | null;
}

const MAX_PAGE_SIZE = 200;

/** Reads every page of a short list, for pickers that need all of it. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<{ data: CursorPage<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
