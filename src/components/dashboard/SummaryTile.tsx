import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  createStylesHook,
  Icon,
  Row,
  Text,
  Touchable,
  useAppTheme,
  type IconName,
} from '@/components/ui';
import { radius, shadows, spacing, typography, type Tone } from '@/constants/theme';

/** The advance of a bold tabular digit of Inter, in ems. */
const DIGIT_WIDTH = 0.63;

/** Shrinks the figure to fit on one line, since a wrapped or truncated amount would be misread. */
function FittedFigure({ value }: { value: string }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const preferredSize = typography.figureLarge.fontSize * fontScale;
  const fontSize = Math.min(preferredSize, width / (value.length * DIGIT_WIDTH));
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      <Text
        variant="figureLarge"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: preferredSize * 1.3 }}
      >
        {value}
      </Text>
    </View>
  );
}

interface SummaryTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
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
  value,
  caption,
  highlight,
  onPress,
}: SummaryTileProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const styles = useStyles();
  const accessibilityLabel = t('dashboard.tiles.label', {
    label,
    value,
    caption: highlight ? `${caption}. ${highlight.text}` : caption,
  });
  const tileStyle = [styles.tile, { borderBottomColor: tones[tone].bright }];
  const content = (
    <>
      <Row style={styles.header}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="label" color="muted" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} color="secondary" />}
      </Row>
      <FittedFigure value={value} />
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
