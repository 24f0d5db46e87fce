import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionSheet, showToast } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAddToDraft } from '@/hooks/useOrderMutations';
import type { PurchaseOrder } from '@/services/api/generated';

import { getOrderStepHref } from './orderRoutes';
import { VendorChoiceSheet } from './VendorChoiceSheet';

interface AddToDraftButtonProps extends Pick<
  ButtonProps,
  'label' | 'accessibilityLabel' | 'variant' | 'isCompact' | 'style'
> {
  variantId: string;
  /** Defaults to the selected location, or to the member's only one. */
  locationId?: string;
  /** Defaults to the variant's usual vendor. */
  vendorId?: string;
  /** Opens the draft at once, in place of a toast that offers to. */
  opensDraft?: boolean;
}

type Prompt = { field: 'location' } | { field: 'vendor'; locationId: string };

/** Puts a variant on the member's draft order. Renders nothing for a member who may not order. */
export function AddToDraftButton({
  variantId,
  locationId,
  vendorId,
  opensDraft = false,
  variant = 'secondary',
  ...buttonProps
}: AddToDraftButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const { locationId: selectedLocationId, locations } = useSelectedLocation();
  const isAllowed = useIsAllowed('addToDraftOrder');
  const isOnline = useIsOnline();
  const mutation = useAddToDraft();
  const [prompt, setPrompt] = useState<Prompt>();

  if (!isAllowed) return null;

  const onlyLocationId = locations.length === 1 ? locations[0]?.id : undefined;
  const defaultLocationId = locationId ?? selectedLocationId ?? onlyLocationId;

  function announceDraft({ id, refNo, vendorName }: PurchaseOrder) {
    const openDraft = () => router.navigate(getOrderStepHref(id, 'edit'), { withAnchor: true });
    haptics.notifySuccess();
    if (opensDraft) return openDraft();
    showToast({
      message: t('orders.addToDraft.toast', { refNo, vendorName }),
      action: { label: t('orders.addToDraft.open'), onPress: openDraft },
    });
  }

  function addToDraft(chosenLocationId: string, chosenVendorId = vendorId) {
    mutation.mutate(
      { variantId, locationId: chosenLocationId, vendorId: chosenVendorId },
      {
        onSuccess: announceDraft,
        onError({ code, message }) {
          if (code !== 'vendor_required') return showToast({ tone: 'error', message });
          setPrompt({ field: 'vendor', locationId: chosenLocationId });
        },
      },
    );
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant={variant}
        icon="cart-outline"
        isLoading={mutation.isPending}
        disabled={!isOnline}
        onPress={() =>
          defaultLocationId ? addToDraft(defaultLocationId) : setPrompt({ field: 'location' })
        }
      />
      {prompt?.field === 'location' && (
        <OptionSheet
          title={t('orders.addToDraft.chooseLocation')}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          value={undefined}
          onSelect={(chosenLocationId) => addToDraft(chosenLocationId)}
          onClose={() => setPrompt(undefined)}
        />
      )}
      {prompt?.field === 'vendor' && (
        <VendorChoiceSheet
          onSelect={(chosenVendorId) => addToDraft(prompt.locationId, chosenVendorId)}
          onClose={() => setPrompt(undefined)}
        />
      )}
    </>
  );
}
