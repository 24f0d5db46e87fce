import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, StatusBadge, Text, useAppTheme } from '@/components/ui';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { StockLevel } from '@/services/api/generated';

const outcomeTones = {
  insufficient: 'red',
  out: 'red',
  low: 'amber',
  restocked: 'green',
} satisfies Record<string, Tone>;

function predictOutcome(level: StockLevel): keyof typeof outcomeTones | undefined {
  if (level.onHand < 0) return 'insufficient';
  if (level.archived) return undefined;
  if (level.reorderThreshold > 0 && level.onHand <= level.reorderThreshold) {
    return level.onHand === 0 ? 'out' : 'low';
  }
  return level.isLow ? 'restocked' : undefined;
}

interface ChangePreviewProps {
  level: StockLevel;
  field: 'onHand' | 'reorderThreshold';
  nextValue: number;
}

/** Shows "12 → 9", and the status that saving `nextValue` would give the row. */
export function ChangePreview({ level, field, nextValue }: ChangePreviewProps) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const { palette, tones } = useAppTheme();
  const hasChange = nextValue !== level[field];
  const outcome = hasChange ? predictOutcome({ ...level, [field]: nextValue }) : undefined;
  const before = formatNumber(level[field]);
  const after = nextValue < 0 ? formatSignedNumber(nextValue) : formatNumber(nextValue);
  const backgroundColor = outcome ? tones[outcomeTones[outcome]].tint : palette.inset;

  return (
    <Row
      wrap
      accessible
      aria-live="polite"
      justify="space-between"
      style={[styles.preview, { backgroundColor }]}
    >
      <Text>
        {t(field === 'onHand' ? 'inventory.detail.onHand' : 'inventory.detail.threshold')}{' '}
        <Text variant="bodyStrong" isTabular>
          {hasChange ? t('inventory.preview.change', { before, after }) : before}
        </Text>
      </Text>
      {outcome && (
        <StatusBadge label={t(`inventory.preview.${outcome}`)} tone={outcomeTones[outcome]} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: sizes.control, padding: spacing.md, borderRadius: radius.control },
});
