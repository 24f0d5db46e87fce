import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';

interface FiguresProps {
  figures: { label: string; value: string }[];
  /** Spreads the figures over the full width. */
  isSpread?: boolean;
  variant?: 'bodyStrong' | 'figure' | 'heading';
}

/** Labelled numbers side by side. They wrap when they do not fit. */
export function Figures({ figures, isSpread = false, variant = 'figure' }: FiguresProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={isSpread ? 'sm' : 'xl'} style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.field.labelWithValue', { label, value })}
          style={isSpread && styles.spread}
        >
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text variant={variant} isTabular>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  spread: { flexGrow: 1, minWidth: '30%' },
});
