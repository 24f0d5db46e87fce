import { getPage } from '../helpers';
import type { FakeHandlers } from '../types';

export const locationHandlers: FakeHandlers = {
  listLocations: ({ query }, rows) =>
    getPage(
      rows.locations.filter((location) => query.includeArchived || !location.archived),
      query,
    ),
};
