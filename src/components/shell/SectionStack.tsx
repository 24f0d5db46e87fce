import { Stack } from 'expo-router';

import { useAppTheme } from '@/components/ui';

/** The layout of a section that has more than one page. */
export function SectionStack() {
  const { palette } = useAppTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    />
  );
}
