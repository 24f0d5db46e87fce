import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { fontFamilies, getTheme } from '@/constants/theme';

import { PaperIcon } from './Icon';
import { ToastHost } from './Toast';

const fontSources = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...Ionicons.font,
};

const paperSettings = { icon: PaperIcon };

interface ThemeRootProps extends PropsWithChildren {
  /** Called when the first frame can be drawn. */
  onReady?: () => void;
}

export function ThemeRoot({ onReady, children }: ThemeRootProps) {
  const isDark = useColorScheme() === 'dark';
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // After a font error the app remains usable in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <PaperProvider theme={getTheme(isDark, 'blue')} settings={paperSettings}>
      {children}
      <ToastHost />
    </PaperProvider>
  );
}
