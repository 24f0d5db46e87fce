import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { Location, TransferInput, VariantOption } from '@/services/api/generated';
import { zNote, zPositiveQuantity, zTransferInput } from '@/services/api/generated/zod.gen';

const locationIdSchema = z.string().min(1, { error: () => t('transfers.editor.chooseLocation') });

const lineSchema = z.object({
  option: z.custom<VariantOption>(),
  /** The location that `option.onHand` was read at. */
  optionLocationId: z.string(),
  quantity: zPositiveQuantity,
});

export const transferFormSchema = z
  .object({
    fromLocationId: locationIdSchema,
    toLocationId: locationIdSchema,
    note: zNote.unwrap(),
    lines: z.array(lineSchema).min(1, { error: () => t('transfers.editor.itemsRequired') }),
  })
  .transform(({ lines, ...fields }): TransferInput => ({
    ...fields,
    lines: lines.map(({ option, quantity }) => ({ variantId: option.variant.id, quantity })),
  }))
  .pipe(zTransferInput);

export type TransferFormValues = z.input<typeof transferFormSchema>;
export type TransferFormLine = TransferFormValues['lines'][number];
export type TransferFormState = UseFormReturn<TransferFormValues, unknown, TransferInput>;

export type NewTransferParams = {
  fromLocationId?: string;
  toLocationId?: string;
  variantId?: string;
  quantity?: string;
};

const getOnlyId = (locations: Location[]) =>
  locations.length === 1 ? locations[0]?.id : undefined;

/**
 * Starts from the locations in `params`. The destination otherwise defaults to the selected
 * location or the member's only one, and the source to the only location that remains.
 */
export function getInitialRoute(
  params: NewTransferParams,
  locations: Location[],
  selectedLocationId: string | undefined,
) {
  const findId = (candidates: Location[], id: string | undefined) =>
    candidates.find((location) => location.id === id)?.id;
  const fromId = findId(locations, params.fromLocationId);
  const destinations = locations.filter(({ id }) => id !== fromId);
  const toId =
    findId(destinations, params.toLocationId ?? selectedLocationId) ??
    getOnlyId(destinations.filter(({ isAssigned }) => isAssigned));

  return {
    fromLocationId: fromId ?? getOnlyId(locations.filter(({ id }) => id !== toId)) ?? '',
    toLocationId: toId ?? '',
  };
}

export const initialQuantitySchema = z.coerce.number().pipe(zPositiveQuantity).catch(1);
