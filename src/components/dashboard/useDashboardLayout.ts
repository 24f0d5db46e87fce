import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/components/ui';

const MIN_WIDTH_FOR_TWO_COLUMNS = 1100;

export function useDashboardLayout() {
  const { width } = useWindowDimensions();
  const { isCompact, hasLargeText } = useLayout();
  const hasTwoColumns = width >= MIN_WIDTH_FOR_TWO_COLUMNS && !hasLargeText;
  const narrowTileColumnCount = isCompact && hasLargeText ? 1 : 2;
  return {
    hasTwoColumns,
    hasTable: !isCompact && !hasLargeText,
    tileColumnCount: hasTwoColumns ? 4 : narrowTileColumnCount,
  };
}
