import * as z from 'zod';

import { parseSnapshots, type Describer } from './describer';

export const describeJournalEntry: Describer = (entry, { t }) => {
  const count = parseSnapshots(entry, { entryCount: z.number() }).after?.entryCount;
  if (entry.action !== 'retried' || count === undefined) return undefined;
  return {
    icon: 'refresh-outline',
    tone: 'gray',
    // Retry all names no single entry.
    sentence: entry.entityName
      ? t('journal.activity.retriedEntry', { name: entry.entityName })
      : t('journal.activity.retried', { count }),
  };
};
