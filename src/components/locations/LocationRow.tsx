import { useTranslation } from 'react-i18next';

import { RestoreButton } from '@/components/editing/RestoreButton';
import { type IconName, IconTile, ListRow } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useSetLocationArchived } from '@/hooks/useLocationMutations';
import type { Location, LocationType } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

const appearances: Record<LocationType, { icon: IconName; tone: Tone }> = {
  office: { icon: 'business-outline', tone: 'indigo' },
  clinic: { icon: 'medkit-outline', tone: 'blue' },
  storeroom: { icon: 'file-tray-stacked-outline', tone: 'amber' },
  other: { icon: 'location-outline', tone: 'green' },
};

export function LocationRow({ location, onEdit }: { location: Location; onEdit: () => void }) {
  const { t } = useTranslation();
  const mutation = useSetLocationArchived(location.id);
  const { name, type, address, archived } = location;
  const { icon, tone } = appearances[type];
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(t(`formats.locationTypes.${type}`), address)}
      leading={<IconTile icon={icon} tone={archived ? 'gray' : tone} />}
      trailing={archived && <RestoreButton entityName={name} mutation={mutation} />}
      hasChevron={!archived}
      onPress={archived ? undefined : onEdit}
    />
  );
}
