import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScrollPage, useLayout } from '@/components/ui';
import { useSession } from '@/context/SessionContext';

import { AccountCard } from './AccountCard';
import { OrganizationCard } from './OrganizationCard';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function SettingsPage() {
  const { t } = useTranslation();
  const { refreshSession } = useSession();
  const { isCompact } = useLayout();
  return (
    <ScrollPage
      isNarrow
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      onBack={isCompact ? () => router.navigate('/menu') : undefined}
      onRefresh={refreshSession}
    >
      <ProfileCard />
      <SignOutButton />
      <OrganizationCard />
      <AccountCard />
    </ScrollPage>
  );
}
