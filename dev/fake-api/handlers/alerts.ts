import { getPage, getRow } from '../helpers';
import type { FakeHandlers } from '../types';

export const alertHandlers: FakeHandlers = {
  listAlerts: ({ query }, rows) =>
    getPage(
      rows.alerts.filter(
        ({ state, stockLevel }) =>
          state === (query.state ?? 'active') &&
          (!query.locationId || stockLevel.locationId === query.locationId),
      ),
      query,
    ),

  dismissAlert({ path }, rows) {
    const dismissedAlert = { ...getRow(rows.alerts, path.id), state: 'dismissed' as const };
    rows.alerts = rows.alerts.map((alert) => (alert.id === path.id ? dismissedAlert : alert));
    return dismissedAlert;
  },
};
