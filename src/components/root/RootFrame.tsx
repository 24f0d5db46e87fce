import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeRoot } from '@/components/ui';

/** Gestures, fonts and theme: what every page needs, including the one shown after a crash. */
export function RootFrame({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <ThemeRoot onReady={hideSplashScreen}>{children}</ThemeRoot>
    </GestureHandlerRootView>
  );
}
