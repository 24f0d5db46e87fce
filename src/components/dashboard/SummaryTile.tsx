import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStylesHook,
  Icon,
  Row,
  StatusBadge,
  Text,
  Touchable,
  useAppTheme,
  useLayout,
  type IconName,
} from '@/components/ui';
import { radius, shadows, spacing, type Tone } from '@/constants/theme';

import { FittedFigure } from './FittedFigure';

interface SummaryTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Replaces `label` on a compact window, where a second line would misalign the figures. */
  shortLabel?: string;
  value: string;
  /** A red badge beside the figure. */
  warning?: string;
  caption: string;
  /** A colored line under the caption. */
  highlight?: { text: string; tone: Tone };
  /** Absent when the member may not open the tile's list. */
  onPress?: () => void;
}

export function SummaryTile({
  icon,
  tone,
  label,
  shortLabel = label,
  value,
  warning,
  caption,
  highlight,
  onPress,
}: SummaryTileProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { isSmallPhone, isCompact } = useLayout();
  const styles = useStyles();
  const accessibilityLabel = t('dashboard.tiles.label', {
    label,
    value,
    caption: [caption, highlight?.text, warning].filter(Boolean).join('. '),
  });
  const tileStyle = [styles.tile, { borderBottomColor: tones[tone].bright }];
  const content = (
    <>
      <Row style={styles.header}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="label" color="muted" style={styles.label}>
          {isCompact ? shortLabel : label}
        </Text>
        {onPress && !isSmallPhone && <Icon name="chevron-forward" size={14} color="secondary" />}
      </Row>
      <Row gap="xs">
        <FittedFigure value={value} />
        {warning && <StatusBadge tone="red" label={warning} />}
      </Row>
      <Text variant="secondary">{caption}</Text>
      {highlight && (
        <Text variant="secondary" weight="semibold" color={highlight.tone}>
          {highlight.text}
        </Text>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={tileStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={tileStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  tile: {
    flexGrow: 1,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: shadows.card,
  },
  header: { gap: 6, marginBottom: spacing.xs },
  label: { flex: 1 },
}));
