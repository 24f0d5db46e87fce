import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/components/ui';

const RAIL_WIDTH = 88;
const SIDEBAR_WIDTH = 244;
const LINE_TABLE_WIDTH = 830;

/** True when the page is at least `minPageWidth` wide. Otherwise each row stacks its columns. */
export function useHasTableLayout(minPageWidth = LINE_TABLE_WIDTH): boolean {
  const { width } = useWindowDimensions();
  const { isExpanded, hasLargeText } = useLayout();
  return !hasLargeText && width - (isExpanded ? SIDEBAR_WIDTH : RAIL_WIDTH) >= minPageWidth;
}
