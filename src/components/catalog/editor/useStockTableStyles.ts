import { useWindowDimensions, type ViewStyle } from 'react-native';

import { useLayout } from '@/components/ui';

const MAX_FONT_SCALE = 1.5;

/** The column widths that the header and the rows of `StockTable` share. */
export function useStockTableStyles() {
  const { isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const figureWidth = (isCompact ? 80 : 128) * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return {
    location: { flexBasis: 116, flexGrow: 1, flexShrink: 1 },
    // Keeps the figures in their columns when they wrap under the location.
    figures: { marginLeft: 'auto' },
    figure: { width: figureWidth },
  } satisfies Record<string, ViewStyle>;
}
