import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useSession } from '@/context/SessionContext';

import { LaunchPage, ServerUnavailablePage } from './LaunchPage';
import { RootFrame } from './RootFrame';
import { SessionRefresher } from './SessionRefresher';

function RootNavigator() {
  const { state } = useSession();

  // Mounting the guards before the session is known would discard a deep link.
  if (state.status === 'loading') return <LaunchPage />;
  if (state.status === 'unavailable') return <ServerUnavailablePage error={state.error} />;

  // A route whose guard fails falls back to the first screen, which redirects by session status.
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={state.status === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/create-account" />
        <Stack.Screen name="(auth)/forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={state.status !== 'member'}>
        <Stack.Screen name="(auth)/join" />
      </Stack.Protected>
      <Stack.Protected guard={state.status === 'withoutOrganization'}>
        <Stack.Screen name="(auth)/create-organization" />
      </Stack.Protected>
      <Stack.Protected guard={state.status === 'member'}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const { state } = useSession();
  return (
    <RootFrame>
      <StatusBar style="light" />
      <RootNavigator />
      {state.status === 'member' && <SessionRefresher />}
    </RootFrame>
  );
}
