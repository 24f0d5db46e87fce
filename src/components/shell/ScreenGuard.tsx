import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FailureState, Page, SectionTheme } from '@/components/ui';
import { useMember } from '@/context/SessionContext';

import { getHomePath, screenTable, SETTINGS_ROUTE } from './screenTable';

/** Applies a route's section color, and replaces a screen that is not granted with the no-access state. */
export function ScreenGuard({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const { t } = useTranslation();
  const { member } = useMember();
  const screen = screenTable.find((entry) => entry.routeName === routeName);
  const tone = screen?.tone ?? (routeName === SETTINGS_ROUTE ? 'gray' : 'blue');
  return (
    <SectionTheme tone={tone}>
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
