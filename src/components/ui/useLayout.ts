import { useWindowDimensions } from 'react-native';

import { breakpoints, spacing } from '@/constants/theme';

const LARGE_FONT_SCALE = 1.3;
const SMALL_PHONE_WIDTH = 360;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < breakpoints.medium;
  return {
    /** Decoration gives way to content. */
    isSmallPhone: width < SMALL_PHONE_WIDTH,
    /** Bottom tabs and bottom sheets. */
    isCompact,
    /** Sidebar, and list beside detail. */
    isExpanded: width >= breakpoints.expanded,
    /** Side-by-side text should stack. */
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    /** Horizontal padding of a page. */
    gutter: isCompact ? spacing.lg : spacing.xl,
  };
}
