import { useTranslation } from 'react-i18next';

import { Button, LocationSwitcher, useLayout } from '@/components/ui';

interface DocumentListActionsProps {
  createLabel: string;
  canCreate: boolean;
  onCreate: () => void;
}

/** A list's header actions. A compact header fits only New, so `DocumentSearchRow` has the location. */
export function DocumentListActions({
  createLabel,
  canCreate,
  onCreate,
}: DocumentListActionsProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <>
      {!isCompact && <LocationSwitcher />}
      {canCreate && (
        <Button
          variant="header"
          icon="add"
          label={isCompact ? t('documents.new') : createLabel}
          accessibilityLabel={createLabel}
          onPress={onCreate}
        />
      )}
    </>
  );
}
