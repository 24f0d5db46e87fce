import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Explains why the buttons that write are disabled. Renders nothing while online. */
export function OfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <Banner tone="warning" icon="cloud-offline-outline" message={t('common.editing.offline')} />
  );
}
