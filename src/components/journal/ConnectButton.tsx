import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function ConnectButton() {
  const { t } = useTranslation();
  return (
    <Button
      icon="link-outline"
      label={t('journal.connect')}
      onPress={() => router.navigate('/settings/accounting', { withAnchor: true })}
    />
  );
}
