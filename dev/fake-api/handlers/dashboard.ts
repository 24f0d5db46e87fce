import { buildBadges, buildDashboard } from '../dashboardBuilders';
import type { FakeRows } from '../rows';
import type { FakeHandlers } from '../types';

const countActiveAlerts = (rows: FakeRows) =>
  rows.alerts.filter(({ state }) => state === 'active').length;

export const dashboardHandlers: FakeHandlers = {
  getDashboard: (_request, rows) =>
    buildDashboard({
      hasProducts: rows.products.length > 0 || rows.stockLevels.length > 0,
      activeAlertCount: countActiveAlerts(rows),
      recentActivity: rows.activityEntries,
    }),

  getBadges: (_request, rows) => buildBadges({ activeAlertCount: countActiveAlerts(rows) }),
};
