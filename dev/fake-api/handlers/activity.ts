import { getPage } from '../helpers';
import type { FakeHandlers } from '../types';

export const activityHandlers: FakeHandlers = {
  listActivity: ({ query }, rows) =>
    getPage(
      rows.activityEntries.filter(
        (entry) =>
          (!query.memberId || entry.memberId === query.memberId) &&
          (!query.entityType || entry.entityType === query.entityType),
      ),
      query,
    ),

  listActivityMembers({ query }, rows) {
    const namesById = new Map(
      rows.activityEntries.map((entry) => [entry.memberId, entry.memberName]),
    );
    return getPage(
      [...namesById].map(([id, displayName]) => ({ id, displayName })),
      query,
    );
  },
};
