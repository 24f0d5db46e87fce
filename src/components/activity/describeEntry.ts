import type { ActivityEntry, EntityType } from '@/services/api/generated';

import { describeAlert } from './describers/describeAlert';
import { describeCategory } from './describers/describeCategory';
import { describeImport } from './describers/describeImport';
import { describeLocation } from './describers/describeLocation';
import { describeOrganization } from './describers/describeOrganization';
import { describeProduct } from './describers/describeProduct';
import type { Describer, DescriberContext } from './describers/describer';
import { describeStockLevel } from './describers/describeStockLevel';

const describers: Record<EntityType, Describer> = {
  stock_level: describeStockLevel,
  alert: describeAlert,
  product: describeProduct,
  category: describeCategory,
  import: describeImport,
  location: describeLocation,
  organization: describeOrganization,
};

/** Turns an entry into text. An entity type or action from a newer server gets a generic sentence. */
export function describeEntry(entry: ActivityEntry, context: DescriberContext) {
  const describer: Describer | undefined = describers[entry.entityType];
  const description = describer?.(entry, context);
  return {
    icon: description?.icon ?? 'create-outline',
    tone: description?.tone ?? 'gray',
    sentence: description?.sentence ?? context.t('activity.changed', { name: entry.entityName }),
    details: description?.details?.filter((detail): detail is string => Boolean(detail)) ?? [],
  };
}
