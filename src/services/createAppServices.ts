import type { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';

import { createAxiosInstance } from './api/createAxiosInstance';
import { createQueryClient } from './api/createQueryClient';
import { client } from './api/generated/client.gen';
import { connectQueryManagers } from './device/connectQueryManagers';
import type { DeviceServices } from './device/DeviceServices';
import { initializeLocalization } from './localization/initializeLocalization';
import { createSessionStore, type SessionStore } from './session/createSessionStore';
import { ME_QUERY_KEY } from './session/meQuery';
import { watchGrants } from './session/watchGrants';

export interface AppOptions {
  apiBaseUrl: string;
  device: DeviceServices;
  /** The HTTP transport. Defaults to XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
}

export interface AppServices {
  device: DeviceServices;
  queryClient: QueryClient;
  sessionStore: SessionStore;
}

/** Wires the services together and configures the generated client. Call it once per app start. */
export function createAppServices({ apiBaseUrl, device, httpAdapter }: AppOptions): AppServices {
  initializeLocalization();
  connectQueryManagers(device.network);

  const sessionStore = createSessionStore(device.keyValueStore);
  const getToken = () => sessionStore.getSession().token;
  const queryClient = createQueryClient();
  watchGrants(queryClient);
  sessionStore.subscribe(() => {
    // Cached data belongs to one user.
    if (!getToken()) queryClient.clear();
  });
  void sessionStore.restoreSession();

  client.setConfig({
    baseURL: apiBaseUrl,
    auth: getToken,
    axios: createAxiosInstance({
      adapter: httpAdapter,
      generateId: device.generateId,
      onUnauthorized(token, message) {
        // A late response to an earlier session must not end the current one.
        if (token === getToken()) sessionStore.endSession(message);
      },
      onForbidden() {
        // The app offered something that the server refuses, so its copy of the grants is stale.
        void queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }, { cancelRefetch: false });
      },
    }),
  });

  return { device, queryClient, sessionStore };
}
