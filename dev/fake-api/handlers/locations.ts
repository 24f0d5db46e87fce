import { buildLocation } from '../builders';
import { getPage, getRow } from '../helpers';
import type { FakeHandlers } from '../types';

export const locationHandlers: FakeHandlers = {
  listLocations: ({ query }, rows) =>
    getPage(
      rows.locations.filter((location) => query.includeArchived || !location.archived),
      query,
    ),

  createLocation({ body: { name, type, address = '' } }, rows) {
    const location = buildLocation({ name, type, address });
    rows.locations.push(location);
    return location;
  },

  updateLocation: ({ path, body }, rows) => Object.assign(getRow(rows.locations, path.id), body),

  setLocationArchived: ({ path, body }, rows) =>
    Object.assign(getRow(rows.locations, path.id), body),
};
