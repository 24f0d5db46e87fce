import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TransferListQuery } from '@/hooks/useTransfers';
import type { TransferStatus } from '@/services/api/generated';

const OPEN_STATUSES: TransferStatus[] = ['requested', 'approved', 'in_transit'];

/** The values of the route's `status` param. The single statuses are targets of dashboard links. */
const presets = {
  open: { status: OPEN_STATUSES },
  incoming: { status: OPEN_STATUSES, direction: 'incoming' },
  outgoing: { status: OPEN_STATUSES, direction: 'outgoing' },
  done: { status: ['completed', 'rejected', 'cancelled'] },
  requested: { status: ['requested'] },
  approved: { status: ['approved'] },
  in_transit: { status: ['in_transit'] },
} satisfies Record<string, TransferListQuery>;

export type Preset = keyof typeof presets;

export const MAIN_PRESETS = ['open', 'incoming', 'outgoing', 'done'] as const;

const isPreset = (value: string): value is Preset => Object.hasOwn(presets, value);

export function useTransferFilters() {
  const { status = 'open' } = useLocalSearchParams<{ status?: string }>();
  const { locationId } = useSelectedLocation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  // A leftover search would hide transfers that the dashboard has counted.
  useFocusEffect(useCallback(() => () => setSearchText(''), []));

  // A search covers every status, since someone who holds a reference may not know its status.
  const routePreset = isPreset(status) ? status : 'open';
  const preset = search ? undefined : routePreset;
  const values: TransferListQuery = { locationId, ...(preset ? presets[preset] : { search }) };

  function selectPreset(selectedPreset: Preset) {
    setSearchText('');
    router.setParams({ status: selectedPreset });
  }

  return { values, preset, searchText, setSearchText, selectPreset };
}

export type TransferFilterState = ReturnType<typeof useTransferFilters>;
