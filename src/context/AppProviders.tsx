import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import type { AppServices } from '@/services/createAppServices';

import { DeviceServicesContext } from './DeviceServicesContext';
import { SelectedLocationProvider } from './SelectedLocationContext';
import { SessionProvider } from './SessionContext';

export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  return (
    <DeviceServicesContext value={services.device}>
      <QueryClientProvider client={services.queryClient}>
        <SessionProvider store={services.sessionStore}>
          <SelectedLocationProvider store={services.sessionStore}>
            {children}
          </SelectedLocationProvider>
        </SessionProvider>
      </QueryClientProvider>
    </DeviceServicesContext>
  );
}
