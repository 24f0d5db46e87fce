import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';
import { useAppTheme } from './theming';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%'] as const;

export function Skeleton({
  width = '100%',
  height = 12,
}: {
  width?: DimensionValue;
  height?: number;
}) {
  const { palette } = useAppTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.control,
        backgroundColor: palette.border,
        opacity: 0.7,
      }}
    />
  );
}

/** Announces the `Skeleton` blocks among `children` as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={styles.group}
    >
      {children}
    </Column>
  );
}

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Card variant="rows">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} />
          <Column gap="sm" flex={1}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="32%" height={10} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
