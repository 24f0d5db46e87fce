import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureState, Page, SectionTheme } from '@/components/ui';
import { useMember } from '@/context/SessionContext';

import { findScreen, getHomePath, getRouteTone } from './screenTable';

/** Applies a route's section color, and replaces a screen that is not granted with the no-access state. */
export function ScreenGuard({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const { t } = useTranslation();
  const { member } = useMember();
  const screen = findScreen(routeName);
  return (
    <SectionTheme tone={getRouteTone(routeName)}>
      {screen && !member.screens.includes(screen.key) ? (
        <Page title={t(`shell.screens.${screen.key}`)}>
          <FailureState failure="forbidden">
            <Button
              label={t('shell.goHome')}
              onPress={() => router.navigate(getHomePath(member))}
            />
          </FailureState>
        </Page>
      ) : (
        children
      )}
    </SectionTheme>
  );
}
