import { useMutation } from '@tanstack/react-query';

import {
  createLocation,
  type CreateLocationInput,
  setLocationArchived,
  updateLocation,
} from '@/services/api/generated';

/** Updates the location with `locationId`, or creates one without it. */
export function useSaveLocation(locationId: string | undefined) {
  return useMutation({
    async mutationFn({ copyFromLocationId, ...body }: CreateLocationInput) {
      const response = locationId
        ? await updateLocation({ path: { id: locationId }, body })
        : await createLocation({ body: { ...body, copyFromLocationId } });
      return response.data;
    },
  });
}

export function useSetLocationArchived(locationId: string) {
  return useMutation({
    mutationFn: (archived: boolean) =>
      setLocationArchived({ path: { id: locationId }, body: { archived } }),
  });
}
