import Ionicons from '@expo/vector-icons/Ionicons';

import { getContentColor, type ContentColor } from './Text';
import { useAppTheme } from './theming';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  const theme = useAppTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getContentColor(theme, color)} />;
}

const iconsByMaterialName: Record<string, IconName> = {
  check: 'checkmark',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'chevron-down': 'chevron-down',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
  close: 'close',
};

/** Renders the Material icon names that Paper components request with Ionicons. */
export function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return <Ionicons aria-hidden name={iconsByMaterialName[name]} size={size} color={color} />;
}
