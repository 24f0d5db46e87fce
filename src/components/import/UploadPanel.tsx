import { useTranslation } from 'react-i18next';

import { Column, createStylesHook, IconTile, Meter, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';

interface UploadPanelProps {
  /** Undefined until a file is being uploaded. */
  uploadingFileName: string | undefined;
  uploadedFraction: number;
  disabled: boolean;
  onPress: () => void;
}

export function UploadPanel(props: UploadPanelProps) {
  const { uploadingFileName, uploadedFraction, disabled, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isUploading = uploadingFileName !== undefined;
  const percent = Math.floor(uploadedFraction * 100);
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.panel}>
      <IconTile
        icon={isUploading ? 'cloud-upload-outline' : 'document-text-outline'}
        size={56}
        isRound
      />
      <Text variant="cardTitle" align="center">
        {uploadingFileName ?? t('imports.file.title')}
      </Text>
      {isUploading ? (
        <>
          <Meter fraction={uploadedFraction} width="70%" />
          <Text variant="secondary" color="muted" role="status" isTabular>
            {percent < 100 ? t('imports.file.uploading', { percent }) : t('imports.file.reading')}
          </Text>
        </>
      ) : (
        <Column gap="xs">
          <Text color="muted" align="center">
            {t('imports.file.message')}
          </Text>
          <Text variant="secondary" color="muted" align="center">
            {t('imports.file.limits')}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ section }) => ({
  panel: {
    minHeight: 184,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: section.tint,
  },
}));
