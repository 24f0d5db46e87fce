import { useTranslation } from 'react-i18next';

import { Card, Column, IconButton, IconTile, Row, SegmentedControl, Text } from '@/components/ui';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { ImportOptions, ImportPreview } from '@/services/api/generated';
import { zImportKind } from '@/services/api/generated/zod.gen';

import { LocationField } from './LocationField';
import { VendorField } from './VendorField';

interface FileCardProps {
  preview: ImportPreview;
  disabled: boolean;
  onOptionsChange: (options: ImportOptions) => void;
  onChangeFile: () => void;
}

export function FileCard({ preview, disabled, onOptionsChange, onChangeFile }: FileCardProps) {
  const { t } = useTranslation();
  const isCatalogGranted = useIsGranted('catalog');
  const isVendorsGranted = useIsGranted('vendors');
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text-outline" />
        <Column gap="none" flex={1}>
          <Text variant="bodyStrong">{preview.fileName}</Text>
          <Text variant="secondary">
            {[
              t(`imports.kinds.${preview.kind}`),
              t('imports.file.rowCount', { count: preview.summary.rowCount }),
            ].join(' · ')}
          </Text>
        </Column>
        <IconButton
          icon="close"
          label={t('imports.file.change')}
          disabled={disabled}
          onPress={onChangeFile}
        />
      </Row>
      {isCatalogGranted && isVendorsGranted && (
        <SegmentedControl
          label={t('imports.kinds.label')}
          options={zImportKind.options.map((kind) => ({
            value: kind,
            label: t(`imports.kinds.${kind}`),
            disabled,
          }))}
          value={preview.kind}
          onChange={(kind) => onOptionsChange({ kind })}
        />
      )}
      {preview.kind === 'price_list' ? (
        <VendorField
          value={preview.vendorId}
          onChange={(vendorId) => onOptionsChange({ vendorId })}
          disabled={disabled}
        />
      ) : (
        <LocationField
          value={preview.locationId}
          onChange={(locationId) => onOptionsChange({ locationId })}
          disabled={disabled}
        />
      )}
    </Card>
  );
}
