import { useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureState, goBack, QueryState, ScrollPage } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useLocations } from '@/hooks/useLocations';
import { useVariantAtLocation } from '@/hooks/useVariantAtLocation';
import type { Location } from '@/services/api/generated';

import { OneLocationState } from '../OneLocationState';
import { TransferForm } from './TransferForm';
import {
  getInitialRoute,
  initialQuantitySchema,
  type NewTransferParams,
} from './transferFormValues';

/** The page around a state that stands in for the form. */
function StatePage({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <ScrollPage isNarrow title={t('transfers.editor.title')} onBack={() => goBack('/transfers')}>
      {children}
    </ScrollPage>
  );
}

function PrefilledForm({
  params,
  locations,
}: {
  params: NewTransferParams;
  locations: Location[];
}) {
  const { locationId } = useSelectedLocation();
  const route = getInitialRoute(params, locations, locationId);
  const optionQuery = useVariantAtLocation({
    variantId: params.variantId,
    locationId: params.fromLocationId,
  });
  const option = optionQuery.data;

  if (params.variantId && option === undefined) {
    return (
      <StatePage>
        <QueryState query={optionQuery}>{() => null}</QueryState>
      </StatePage>
    );
  }

  const quantity = initialQuantitySchema.parse(params.quantity);
  const lines = option ? [{ option, optionLocationId: params.fromLocationId ?? '', quantity }] : [];
  return <TransferForm locations={locations} defaultValues={{ ...route, note: '', lines }} />;
}

export function NewTransferPage() {
  const { fromLocationId, toLocationId, variantId, quantity } =
    useLocalSearchParams<NewTransferParams>();
  const params = { fromLocationId, toLocationId, variantId, quantity };
  const canCreate = useIsAllowed('createTransfer');
  const locationsQuery = useLocations();
  const locations = locationsQuery.data;

  if (canCreate && locations && locations.length > 1) {
    // A link to this page while it is open changes the params without remounting it.
    return <PrefilledForm key={JSON.stringify(params)} params={params} locations={locations} />;
  }
  return (
    <StatePage>
      {canCreate ? (
        <QueryState query={locationsQuery}>{() => <OneLocationState />}</QueryState>
      ) : (
        <FailureState failure="forbidden" />
      )}
    </StatePage>
  );
}
