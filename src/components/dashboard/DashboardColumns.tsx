import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui';

import { useDashboardLayout } from './useDashboardLayout';

/** Side by side on a wide window, and stacked otherwise. */
export function DashboardColumns({ main, aside }: { main: ReactNode; aside: ReactNode }) {
  const { hasTwoColumns } = useDashboardLayout();
  return (
    <Column style={hasTwoColumns && styles.columns}>
      <Column flex={hasTwoColumns ? 7 : undefined}>{main}</Column>
      <Column flex={hasTwoColumns ? 5 : undefined}>{aside}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
