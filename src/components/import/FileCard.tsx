import { useTranslation } from 'react-i18next';

import { Card, Column, IconButton, IconTile, Row, Text } from '@/components/ui';
import type { ImportPreview } from '@/services/api/generated';

import { LocationField } from './LocationField';

interface FileCardProps {
  preview: ImportPreview;
  disabled: boolean;
  onLocationChange: (locationId: string) => void;
  onChangeFile: () => void;
}

export function FileCard({ preview, disabled, onLocationChange, onChangeFile }: FileCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text-outline" />
        <Column gap="none" flex={1}>
          <Text variant="bodyStrong">{preview.fileName}</Text>
          <Text variant="secondary">
            {t('imports.file.rowCount', { count: preview.summary.rowCount })}
          </Text>
        </Column>
        <IconButton
          icon="close"
          label={t('imports.file.change')}
          disabled={disabled}
          onPress={onChangeFile}
        />
      </Row>
      <LocationField value={preview.locationId} onChange={onLocationChange} disabled={disabled} />
    </Card>
  );
}
