import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui';

import { useDashboardLayout } from './useDashboardLayout';

interface DashboardColumnsProps {
  main: ReactNode;
  aside: ReactNode;
  /** Stacks the columns on a wide window too, for a `main` that is too short to fill one. */
  isStacked?: boolean;
}

export function DashboardColumns({ main, aside, isStacked = false }: DashboardColumnsProps) {
  const hasTwoColumns = useDashboardLayout().hasTwoColumns && !isStacked;
  return (
    <Column style={hasTwoColumns && styles.columns}>
      <Column flex={hasTwoColumns ? 7 : undefined}>{main}</Column>
      <Column flex={hasTwoColumns ? 5 : undefined}>{aside}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
