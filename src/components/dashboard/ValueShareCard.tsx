import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card, Column, Row, Text, useAppTheme, useLayout } from '@/components/ui';
import { radius, spacing, type Tone } from '@/constants/theme';

import type { ValueShare } from './calculateValueShares';

const SHARE_TONES: Tone[] = ['blue', 'green', 'amber', 'purple'];
const RING_RADIUS = 42;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 1.5;

function useShareColor() {
  const { tones } = useAppTheme();
  return (index: number) => tones[SHARE_TONES[index] ?? 'gray'].bright;
}

function ShareRing({ shares }: { shares: ValueShare[] }) {
  const { t } = useTranslation();
  const getShareColor = useShareColor();
  const size = useLayout().isCompact ? 116 : 184;
  const locationCount = shares.reduce((sum, share) => sum + share.locationCount, 0);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {shares.map(({ fraction }, index) => {
          const startFraction = shares
            .slice(0, index)
            .reduce((sum, share) => sum + share.fraction, 0);
          return (
            <Circle
              key={index}
              r={RING_RADIUS}
              fill="none"
              stroke={getShareColor(index)}
              strokeWidth={14}
              strokeDasharray={[Math.max(fraction * RING_LENGTH - SEGMENT_GAP, 0), RING_LENGTH]}
              transform={`rotate(${startFraction * 360 - 90})`}
            />
          );
        })}
      </Svg>
      <Column gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text variant="figureLarge" allowFontScaling={false}>
          {locationCount}
        </Text>
        <Text variant="secondary" allowFontScaling={false}>
          {t('dashboard.valueShare.locationCount', { count: locationCount })}
        </Text>
      </Column>
    </View>
  );
}

export function ValueShareCard({ shares }: { shares: ValueShare[] }) {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const getShareColor = useShareColor();

  function formatPercent(fraction: number) {
    if (fraction < 0.01) return t('dashboard.valueShare.belowOnePercent');
    return t('dashboard.valueShare.percent', { percent: Math.round(fraction * 100) });
  }

  return (
    <Card title={t('dashboard.valueShare.title')}>
      <Row
        wrap
        gap={isCompact ? 'lg' : 'xxl'}
        justify="center"
        style={!isCompact && styles.spacious}
      >
        <ShareRing shares={shares} />
        <Column
          gap={isCompact ? 'sm' : 'lg'}
          style={[styles.legend, hasLargeText && styles.wideLegend]}
        >
          {shares.map(({ locationName, fraction }, index) => (
            <Row key={index} accessible>
              <View style={[styles.swatch, { backgroundColor: getShareColor(index) }]} />
              <Text variant={isCompact ? 'secondary' : 'body'} color="text" style={styles.name}>
                {locationName ?? t('dashboard.valueShare.others')}
              </Text>
              <Text variant={isCompact ? 'label' : 'bodyStrong'} isTabular>
                {formatPercent(fraction)}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  spacious: { padding: spacing.sm },
  legend: { flexGrow: 1, flexBasis: 160 },
  wideLegend: { flexBasis: '100%' },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
});
