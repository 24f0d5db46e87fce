import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createAppServices } from '@/services/createAppServices';
import { STORAGE_KEYS } from '@/services/session/storageKeys';
import { buildLocation, createFakeApi } from '@dev/fake-api';
import { createFakeDevice } from '@dev/testing/createFakeDevice';

import { AppProviders } from './AppProviders';
import { useSelectedLocation } from './SelectedLocationContext';

jest.useFakeTimers();

const assigned = buildLocation({ name: 'Uptown' });
const unassigned = buildLocation({ name: 'Midtown', isAssigned: false });

async function renderSelectedLocation(storedLocationId: string) {
  const device = createFakeDevice({
    storedValues: {
      [STORAGE_KEYS.token]: 'token',
      [STORAGE_KEYS.selectedLocationId]: storedLocationId,
    },
  });
  const httpAdapter = createFakeApi({ locations: [assigned, unassigned] }).adapter;
  const services = createAppServices({ apiBaseUrl: 'http://api.test', device, httpAdapter });
  const { result } = renderHook(useSelectedLocation, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitFor(() => expect(result.current.locations).toEqual([assigned]));
  return { result, device };
}

it('restores the stored location', async () => {
  const { result } = await renderSelectedLocation(assigned.id);

  expect(result.current.location).toEqual(assigned);
});

it('falls back to all locations when the stored one is not assigned', async () => {
  const { result } = await renderSelectedLocation(unassigned.id);

  expect(result.current.locationId).toBeUndefined();
});

it('stores a new selection', async () => {
  const { result, device } = await renderSelectedLocation(unassigned.id);

  act(() => result.current.selectLocation(assigned.id));

  expect(device.storedValues.get(STORAGE_KEYS.selectedLocationId)).toBe(assigned.id);
});
