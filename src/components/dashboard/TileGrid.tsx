import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { useDashboardLayout } from './useDashboardLayout';

/** Lays tiles out in equal columns. The tiles of one row share its height. */
export function TileGrid({ children }: PropsWithChildren) {
  const { isCompact } = useLayout();
  const { tileColumnCount } = useDashboardLayout();
  const padding = (isCompact ? spacing.md : spacing.lg) / 2;
  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {Children.map(children, (tile) => (
        <View style={{ width: `${100 / tileColumnCount}%`, padding }}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
