import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useLocations } from '@/hooks/useLocations';

import { OneLocationState } from '../OneLocationState';
import { MAIN_PRESETS, type TransferFilterState } from './useTransferFilters';

export function TransfersEmptyState({ filters }: { filters: TransferFilterState }) {
  const { t } = useTranslation();
  const { data: locations } = useLocations();
  const canCreate = useIsAllowed('createTransfer');
  const { search } = filters.values;
  const mainPreset = MAIN_PRESETS.find((preset) => preset === filters.preset);

  if (!mainPreset) {
    return (
      <EmptyState
        icon="search-outline"
        tone="gray"
        title={t('transfers.noResults.title')}
        message={
          search
            ? t('transfers.noResults.searchMessage', { search })
            : t('transfers.noResults.message')
        }
      >
        <Button
          variant="secondary"
          label={t('common.actions.clearFilters')}
          onPress={() => filters.selectPreset('open')}
        />
      </EmptyState>
    );
  }
  if (locations?.length === 1) return <OneLocationState />;

  return (
    <EmptyState
      icon="swap-horizontal-outline"
      title={t(`transfers.empty.${mainPreset}.title`)}
      message={t(`transfers.empty.${mainPreset}.message`)}
    >
      {canCreate && mainPreset !== 'done' && (
        <Button
          icon="add"
          label={t('transfers.newLabel')}
          onPress={() => router.push('/transfers/new')}
        />
      )}
    </EmptyState>
  );
}
