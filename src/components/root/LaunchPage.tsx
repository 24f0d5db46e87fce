import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BrandPage } from '@/components/auth/BrandPage';
import { Button, Column, Logo, useAppTheme } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import type { ApiError } from '@/services/api/ApiError';

/** Continues the splash screen while the stored session is checked. */
export function LaunchPage() {
  const { t } = useTranslation();
  const { palette, section } = useAppTheme();

  return (
    <Column flex={1} align="center" justify="center" style={{ backgroundColor: section.band }}>
      <Logo size={128} />
      <ActivityIndicator color={palette.onBand} aria-label={t('errors.launch.loading')} />
    </Column>
  );
}

export function ServerUnavailablePage({ error }: { error: ApiError }) {
  const { t } = useTranslation();
  const { refreshSession, signOut } = useSession();

  return (
    <BrandPage
      icon="cloud-offline-outline"
      title={error.message}
      subtitle={t('errors.launch.hint')}
      footerActions={[{ label: t('auth.signOut'), onPress: signOut }]}
    >
      <Button label={t('common.actions.retry')} onPress={refreshSession} />
    </BrandPage>
  );
}
