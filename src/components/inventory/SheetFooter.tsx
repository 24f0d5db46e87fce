import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { SubmitFailure } from './useStockLevelSubmit';

interface SheetFooterProps {
  submitLabel: string;
  hasChange: boolean;
  isSubmitting: boolean;
  failure: SubmitFailure | undefined;
  onSubmit: () => void;
}

/** The submit button of a stock sheet, under the reason why it failed or is disabled. */
export function SheetFooter({
  submitLabel,
  hasChange,
  isSubmitting,
  failure,
  onSubmit,
}: SheetFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        failure && <Banner {...failure} />
      ) : (
        <Banner tone="info" icon="cloud-offline-outline" message={t('inventory.offline')} />
      )}
      <Button
        label={hasChange ? submitLabel : t('inventory.adjust.noChange')}
        isLoading={isSubmitting}
        disabled={!isOnline || !hasChange}
        onPress={onSubmit}
      />
    </>
  );
}
