import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/context/AppProviders';
import { createAppServices } from '@/services/createAppServices';
import { STORAGE_KEYS } from '@/services/session/storageKeys';
import { createFakeApi, type FakeApi, type FakeRows } from '@dev/fake-api';
import { FAKE_TOKEN } from '@dev/fake-api/handlers/account';

import { createFakeDevice, type FakeDeviceOptions } from './createFakeDevice';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  rail: { width: 744, height: 1133 },
  tablet: { width: 1194, height: 834 },
};

export interface RenderAppOptions extends Omit<FakeDeviceOptions, 'storedValues'> {
  rows?: Partial<FakeRows>;
  /** An API that the test has already configured. It replaces `rows`. */
  api?: FakeApi;
  isSignedIn?: boolean;
  selectedLocationId?: string;
  size?: keyof typeof WINDOW_SIZES;
}

/** Renders the real routes at `path`, against the fake API and a fake device. */
export function renderApp(path: string, options: RenderAppOptions = {}) {
  const { isSignedIn = true, selectedLocationId, size = 'phone' } = options;
  const api = options.api ?? createFakeApi(options.rows);
  const device = createFakeDevice({
    ...options,
    storedValues: {
      ...(isSignedIn && { [STORAGE_KEYS.token]: FAKE_TOKEN }),
      ...(selectedLocationId && { [STORAGE_KEYS.selectedLocationId]: selectedLocationId }),
    },
  });
  const windowSize = { ...WINDOW_SIZES[size], scale: 2, fontScale: 1 };
  Dimensions.set({ window: windowSize, screen: windowSize });

  const services = createAppServices({
    apiBaseUrl: 'http://api.test',
    device,
    httpAdapter: api.adapter,
  });
  const { getPathname, getSearchParams } = renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });

  return {
    api,
    device,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname,
    getSearchParams,
    setOnline: (isOnline: boolean) => act(async () => device.setOnline(isOnline)),
  };
}
