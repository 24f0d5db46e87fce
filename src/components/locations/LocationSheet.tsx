import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ArchiveButton } from '@/components/editing/ArchiveButton';
import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormChipGroup, FormSelectField, FormTextField, Sheet } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSaveLocation, useSetLocationArchived } from '@/hooks/useLocationMutations';
import type { CreateLocationInput, Location } from '@/services/api/generated';
import { zCreateLocationInput, zLocationType } from '@/services/api/generated/zod.gen';

const locationFormSchema: z.ZodType<
  CreateLocationInput,
  Required<CreateLocationInput>
> = zCreateLocationInput.required().extend({
  copyFromLocationId: z.string().transform((locationId) => locationId || undefined),
});

interface LocationSheetProps {
  /** Absent when adding a location. */
  location?: Location;
  onClose: () => void;
}

export function LocationSheet({ location, onClose }: LocationSheetProps) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const { locations } = useSelectedLocation();
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: {
      name: location?.name ?? '',
      type: location?.type ?? 'clinic',
      address: location?.address ?? '',
      copyFromLocationId: '',
    },
  });
  const submission = useFormSubmit(form, useSaveLocation(location?.id), ({ name }) => {
    onClose();
    announceSuccess(
      t(location ? 'common.editing.savedToast' : 'common.editing.addedToast', { name }),
    );
  });
  const typeOptions = zLocationType.options.map((type) => ({
    value: type,
    label: t(`formats.locationTypes.${type}`),
  }));
  const copyOptions = locations.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Sheet
      title={t(location ? 'locations.edit' : 'locations.new')}
      isDirty={form.formState.isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={
        <SubmitBar
          {...submission}
          label={t(location ? 'common.actions.saveChanges' : 'locations.add')}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('locations.fields.name')}
        placeholder={t('locations.fields.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormChipGroup
        control={form.control}
        name="type"
        label={t('locations.fields.type')}
        options={typeOptions}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('locations.fields.address')}
        isOptional
        multiline
        autoComplete="street-address"
        autoCapitalize="words"
      />
      {location ? (
        <ArchiveLocationButton location={location} onArchived={onClose} />
      ) : (
        <FormSelectField
          control={form.control}
          name="copyFromLocationId"
          label={t('locations.fields.copyFrom')}
          hint={t('locations.fields.copyFromHint')}
          options={[{ value: '', label: t('locations.fields.copyNothing') }, ...copyOptions]}
        />
      )}
    </Sheet>
  );
}

function ArchiveLocationButton({
  location,
  onArchived,
}: {
  location: Location;
  onArchived: () => void;
}) {
  const { t } = useTranslation();
  const mutation = useSetLocationArchived(location.id);
  return (
    <ArchiveButton
      label={t('locations.archive')}
      entityName={location.name}
      message={t('locations.archiveMessage')}
      mutation={mutation}
      onArchived={onArchived}
    />
  );
}
