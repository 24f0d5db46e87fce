import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, FormPage } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { BYTES_PER_MEGABYTE, useCreateImport, type ImportUpload } from '@/hooks/useImport';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ImportKind } from '@/services/api/generated';
import type { PickedDocument } from '@/services/device/DeviceServices';

import { FieldGuideCard } from './FieldGuideCard';
import { LocationField } from './LocationField';
import { StepIndicator } from './StepIndicator';
import { UploadPanel } from './UploadPanel';
import { VendorField } from './VendorField';
import type { ImportHeader } from './ImportHeader';

const MAX_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;

// Android file providers and mail apps disagree about the type of a CSV file.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

interface FileStepProps {
  header: ImportHeader;
  expectedKind: ImportKind;
  initialVendorId: string | undefined;
  onUploaded: (upload: ImportUpload) => void;
}

export function FileStep({ header, expectedKind, initialVendorId, onUploaded }: FileStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { documentPicker } = useDeviceServices();
  const { location, locations } = useSelectedLocation();
  const { mutation, uploadedFraction } = useCreateImport();
  const [chosenLocationId, setChosenLocationId] = useState<string>();
  const [vendorId, setVendorId] = useState(initialVendorId);
  const [pickerError, setPickerError] = useState<string>();
  const defaultLocation = locations.length === 1 ? locations[0] : location;
  const locationId = chosenLocationId ?? defaultLocation?.id;

  function uploadDocument(document: PickedDocument) {
    // Without `kind`, the server recognizes a price list that is opened from the catalog.
    const options =
      expectedKind === 'price_list' ? { kind: expectedKind, vendorId } : { locationId };
    mutation.mutate({ document, ...options }, { onSuccess: (upload) => onUploaded(upload) });
  }

  async function chooseFile() {
    mutation.reset();
    setPickerError(undefined);
    try {
      const document = await documentPicker.pickDocument(MIME_TYPES);
      if (!document) return;
      // The server has the same limit; this check only saves a long upload.
      if ((document.sizeInBytes ?? 0) > MAX_FILE_BYTES) setPickerError(t('imports.file.tooLarge'));
      else uploadDocument(document);
    } catch {
      setPickerError(t('imports.file.pickerFailed'));
    }
  }

  return (
    <FormPage
      {...header}
      footer={
        <Button
          label={t(mutation.isError ? 'imports.file.chooseAnother' : 'imports.file.choose')}
          icon="folder-open-outline"
          isLoading={mutation.isPending}
          disabled={!isOnline}
          onPress={() => void chooseFile()}
        />
      }
    >
      <StepIndicator currentStep="file" />
      {!isOnline && <Banner tone="info" message={t('imports.commit.status.offline')} />}
      {pickerError ? <Banner tone="error" message={pickerError} /> : null}
      {mutation.isError && (
        <Banner
          tone="error"
          title={t('imports.file.failed', { fileName: mutation.variables.document.name })}
          message={mutation.error.message}
          action={
            mutation.error.isConnectionFailure
              ? {
                  label: t('common.actions.retry'),
                  onPress: () => uploadDocument(mutation.variables.document),
                }
              : undefined
          }
        />
      )}
      <Card>
        <UploadPanel
          uploadingFileName={mutation.isPending ? mutation.variables.document.name : undefined}
          uploadedFraction={uploadedFraction}
          disabled={mutation.isPending || !isOnline}
          onPress={() => void chooseFile()}
        />
        {expectedKind === 'price_list' ? (
          <VendorField value={vendorId} onChange={setVendorId} disabled={mutation.isPending} />
        ) : (
          <LocationField
            value={locationId}
            onChange={setChosenLocationId}
            disabled={mutation.isPending}
          />
        )}
      </Card>
      <FieldGuideCard kind={expectedKind} />
    </FormPage>
  );
}
