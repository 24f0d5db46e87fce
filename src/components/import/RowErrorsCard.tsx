import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, Icon, ListRow, SwitchRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ImportPreview } from '@/services/api/generated';

import { ExpandableCard } from './ExpandableCard';

interface RowErrorsCardProps {
  preview: ImportPreview;
  skipsInvalidRows: boolean;
  disabled: boolean;
  onSkipChange: (skipsInvalidRows: boolean) => void;
}

export function RowErrorsCard(props: RowErrorsCardProps) {
  const { preview, skipsInvalidRows, disabled, onSkipChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { invalidRowCount } = preview.summary;
  const listedRowCount = new Set(preview.errors.map(({ rowNumber }) => rowNumber)).size;
  return (
    <ExpandableCard
      title={t('imports.errors.title', { count: invalidRowCount })}
      initialRowCount={3}
      isTruncated={listedRowCount < invalidRowCount}
      header={
        <View style={styles.skip}>
          <SwitchRow
            label={t('imports.errors.skip', { count: invalidRowCount })}
            description={t('imports.errors.skipDescription')}
            value={skipsInvalidRows}
            disabled={disabled}
            onChange={onSkipChange}
          />
        </View>
      }
      rows={preview.errors.map(({ rowNumber, column, message }, index) => (
        <ListRow
          key={index}
          leading={<Icon name="alert-circle" color="red" />}
          title={t('imports.errors.position', { rowNumber, column })}
          subtitle={message}
        />
      ))}
    />
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  skip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: palette.inset,
  },
}));
