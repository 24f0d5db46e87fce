import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';

export function OneLocationState() {
  const { t } = useTranslation();
  const canAddLocation = useIsAllowed('createLocation');
  return (
    <EmptyState
      icon="business-outline"
      title={t('transfers.oneLocation.title')}
      message={t(`transfers.oneLocation.${canAddLocation ? 'message' : 'readOnlyMessage'}`)}
    >
      {canAddLocation && (
        <Button
          icon="add"
          label={t('transfers.oneLocation.action')}
          onPress={() => router.navigate('/settings/locations', { withAnchor: true })}
        />
      )}
    </EmptyState>
  );
}
