import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/components/ui';

const MIN_WIDTH_BESIDE_RAIL = 800;
const MIN_WIDTH_BESIDE_SIDEBAR = 1000;

/** True when the page has room for columns. Otherwise each row stacks its parts. */
export function useHasTableLayout(): boolean {
  const { width } = useWindowDimensions();
  const { isExpanded, hasLargeText } = useLayout();
  return !hasLargeText && width >= (isExpanded ? MIN_WIDTH_BESIDE_SIDEBAR : MIN_WIDTH_BESIDE_RAIL);
}
