import type { ActivityEntry, EntityType } from '@/services/api/generated';

import { describeAlert } from './describers/describeAlert';
import { describeCategory } from './describers/describeCategory';
import { describeImport } from './describers/describeImport';
import { describeLocation } from './describers/describeLocation';
import { describeOrganization } from './describers/describeOrganization';
import { describeProduct } from './describers/describeProduct';
import type { Describer, DescriberContext } from './describers/describer';
import { describeStockLevel } from './describers/describeStockLevel';

const describers = {
  stock_level: describeStockLevel,
  alert: describeAlert,
  product: describeProduct,
  category: describeCategory,
  import: describeImport,
  location: describeLocation,
  organization: describeOrganization,
} satisfies Partial<Record<EntityType, Describer>>;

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
