import type { ActivityEntry, EntityType } from '@/services/api/generated';

import { describeAlert } from './describers/describeAlert';
import { describeCategory } from './describers/describeCategory';
import { describeImport } from './describers/describeImport';
import { describeInvitation } from './describers/describeInvitation';
import { describeJournalEntry } from './describers/describeJournalEntry';
import { describeLocation } from './describers/describeLocation';
import { describeMember } from './describers/describeMember';
import { describeOrganization } from './describers/describeOrganization';
import { describeProduct } from './describers/describeProduct';
import { describePurchaseOrder } from './describers/describePurchaseOrder';
import type { Describer, DescriberContext } from './describers/describer';
import { describeStockLevel } from './describers/describeStockLevel';
import { describeTransfer } from './describers/describeTransfer';
import { describeVendor } from './describers/describeVendor';

const describers = {
  stock_level: describeStockLevel,
  purchase_order: describePurchaseOrder,
  transfer: describeTransfer,
  alert: describeAlert,
  product: describeProduct,
  category: describeCategory,
  import: describeImport,
  vendor: describeVendor,
  journal_entry: describeJournalEntry,
  member: describeMember,
  invitation: describeInvitation,
  location: describeLocation,
  organization: describeOrganization,
} satisfies Record<EntityType, Describer>;

export const describedEntityTypes = Object.keys(describers) as (keyof typeof describers)[];

/** Turns an entry into text. An unknown entity type or action gets a generic sentence. */
export function describeEntry(entry: ActivityEntry, context: DescriberContext) {
  const describersByType: Partial<Record<EntityType, Describer>> = describers;
  const description = describersByType[entry.entityType]?.(entry, context);
  return {
    icon: description?.icon ?? 'create-outline',
    tone: description?.tone ?? 'gray',
    sentence: description?.sentence ?? context.t('activity.changed', { name: entry.entityName }),
    details: description?.details?.filter((detail): detail is string => Boolean(detail)) ?? [],
  };
}
