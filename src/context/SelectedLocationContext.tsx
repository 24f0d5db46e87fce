import { type PropsWithChildren, useMemo, useSyncExternalStore } from 'react';

import { useLocations } from '@/hooks/useLocations';
import type { Location } from '@/services/api/generated';
import type { SessionStore } from '@/services/session/createSessionStore';

import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

interface SelectedLocation {
  /** Undefined means all of the member's locations. */
  locationId?: string;
  location?: Location;
  /** The active locations that the member is assigned to. Empty while they load. */
  locations: Location[];
  selectLocation(locationId: string | undefined): void;
}

const [SelectedLocationContext, useSelectedLocation] =
  createRequiredContext<SelectedLocation>('SelectedLocationContext');
export { useSelectedLocation };

export function SelectedLocationProvider({
  store,
  children,
}: PropsWithChildren<{ store: SessionStore }>) {
  const stored = useSyncExternalStore(store.subscribe, store.getSession);
  const { state } = useSession();
  const member = state.status === 'member' ? state.membership.member : undefined;
  const { data: activeLocations } = useLocations({ enabled: member !== undefined });
  const selectedLocationId =
    member?.role === 'owner'
      ? stored.selectedLocationId
      : member?.locationIds.find((id) => id === stored.selectedLocationId);

  const selectedLocation = useMemo(() => {
    const locations = activeLocations?.filter((location) => location.isAssigned) ?? [];
    const location = locations.find(({ id }) => id === selectedLocationId);
    // The stored id is used until the list shows that it was archived.
    const locationId = activeLocations ? location?.id : selectedLocationId;
    return { locationId, location, locations, selectLocation: store.selectLocation };
  }, [activeLocations, selectedLocationId, store]);

  return <SelectedLocationContext value={selectedLocation}>{children}</SelectedLocationContext>;
}
