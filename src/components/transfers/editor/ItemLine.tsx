import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useVariantAtLocation } from '@/hooks/useVariantAtLocation';
import type { Location } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';
import { joinDetails } from '@/utils/joinDetails';

import { QuantityLine } from '../QuantityLine';
import { describeAvailability } from '../transferText';
import type { TransferFormLine, TransferFormState } from './transferFormValues';

interface ItemLineProps {
  form: TransferFormState;
  line: TransferFormLine;
  index: number;
  source: Location | undefined;
  onRemove: () => void;
}

export function ItemLine({ form, line, index, source, onRemove }: ItemLineProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: `lines.${index}.quantity`,
  });
  const { id, productName, name: variantName, sku, unit } = line.option.variant;
  const name = formatItemName(productName, variantName);
  const { data: option, isError } = useVariantAtLocation({
    variantId: source && id,
    locationId: source?.id,
    initialOption: source?.id === line.optionLocationId ? line.option : undefined,
  });

  function getNotice() {
    if (!source) return undefined;
    const location = source.name;
    if (option) {
      return describeAvailability({
        location,
        available: option.onHand ?? 0,
        quantity: field.value,
        unit,
      });
    }
    return isError ? { text: t('transfers.editor.availabilityFailed', { location }) } : undefined;
  }

  return (
    <QuantityLine
      name={name}
      caption={joinDetails(sku, unit)}
      quantity={field.value}
      min={1}
      notice={getNotice()}
      error={fieldState.error?.message}
      onChange={field.onChange}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('transfers.editor.remove', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}
