import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useSelectedLocation } from '@/context/SelectedLocationContext';

type SelectionParams = { stockId?: string };

function openDetail(stockId: string) {
  Keyboard.dismiss();
  router.setParams({ stockId });
}

const closeDetail = () => router.setParams({ stockId: undefined });

/** The stock level whose detail is open, kept in the route's `stockId` param. */
export function useSelectedStock() {
  const { stockId } = useLocalSearchParams<SelectionParams>();
  const { locationId } = useSelectedLocation();
  // Unlike `router`, this addresses the caller's route even while another screen has the focus.
  const navigation = useNavigation<{ setParams(params: SelectionParams): void }>();
  const previousLocationId = useRef(locationId);

  // A detail left open under another location's name would invite a write to the wrong location.
  useEffect(() => {
    if (previousLocationId.current === locationId) return;
    previousLocationId.current = locationId;
    navigation.setParams({ stockId: undefined });
  }, [locationId, navigation]);

  return { stockId, openDetail, closeDetail };
}
