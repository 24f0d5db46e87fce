import { t } from 'i18next';

import type { TeamMember } from '@/services/api/generated';

export function formatLocations({
  role,
  locationNames,
}: Pick<TeamMember, 'role' | 'locationNames'>) {
  if (role === 'owner') return t('common.location.all');
  return locationNames.join(', ') || t('users.noLocations');
}
