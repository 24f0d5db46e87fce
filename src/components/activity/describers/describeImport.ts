import { zImportKind, zImportSummary } from '@/services/api/generated/zod.gen';

import { parseSnapshots, type Describer } from './describer';

const COUNT_FIELDS = ['createdCount', 'updatedCount', 'unchangedCount', 'invalidRowCount'] as const;

export const describeImport: Describer = (entry, { t }) => {
  if (entry.action !== 'committed') return undefined;

  const { after } = parseSnapshots(entry, { ...zImportSummary.shape, kind: zImportKind });
  const isPriceList = after?.kind === 'price_list';
  return {
    icon: 'document-attach-outline',
    tone: isPriceList ? 'amber' : 'green',
    sentence: t(isPriceList ? 'imports.priceList.activity' : 'activity.import.committed', {
      name: entry.entityName,
    }),
    details: COUNT_FIELDS.map((field) => {
      const count = after?.[field];
      return count ? t(`activity.import.${field}`, { count }) : undefined;
    }),
  };
};
