import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, IconButton, Row, SelectField, useLayout } from '@/components/ui';
import type { Location } from '@/services/api/generated';

import type { TransferFormState } from './transferFormValues';

const oppositeFields = { fromLocationId: 'toLocationId', toLocationId: 'fromLocationId' } as const;

type LocationField = keyof typeof oppositeFields;

export function RouteCard({ form, locations }: { form: TransferFormState; locations: Location[] }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [fromLocationId, toLocationId] = useWatch({
    control,
    name: ['fromLocationId', 'toLocationId'],
  });
  const route = { fromLocationId, toLocationId };
  const hasOtherLocations = locations.some(({ isAssigned }) => !isAssigned);

  function setLocation(field: LocationField, locationId: string) {
    form.setValue(field, locationId, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function swapLocations() {
    setLocation('fromLocationId', toLocationId);
    setLocation('toLocationId', fromLocationId);
  }

  function renderField(field: LocationField, label: string) {
    const opposite = locations.find(({ id }) => id === route[oppositeFields[field]]);
    const options = locations.map(({ id, name, isAssigned }) => ({
      value: id,
      label: name,
      description: isAssigned && hasOtherLocations ? t('transfers.editor.ownLocation') : undefined,
      // One end must be the member's own. Choosing the opposite end swaps the two.
      disabled: opposite?.isAssigned === false && !isAssigned && id !== opposite.id,
    }));
    return (
      <SelectField
        label={label}
        options={options}
        value={route[field]}
        error={errors[field]?.message}
        onChange={(id) => (id === opposite?.id ? swapLocations() : setLocation(field, id))}
        style={!isCompact && styles.wideField}
      />
    );
  }

  const fromField = renderField('fromLocationId', t('transfers.from'));
  const toField = renderField('toLocationId', t('transfers.to'));
  const swapButton = (
    <View style={styles.swap}>
      <IconButton
        icon={isCompact ? 'swap-vertical' : 'swap-horizontal'}
        color="section"
        label={t('transfers.editor.swap')}
        onPress={swapLocations}
      />
    </View>
  );

  return (
    <Card>
      {isCompact ? (
        <Row gap="xs" style={styles.compactRow}>
          <Column flex={1} gap="md">
            {fromField}
            {toField}
          </Column>
          {swapButton}
        </Row>
      ) : (
        <Row align="flex-start">
          {fromField}
          {swapButton}
          {toField}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideField: { flex: 1 },
  compactRow: { marginRight: -12 },
  // The height of a field's label, so that the button lines up with the inputs.
  swap: { marginTop: 26 },
});
