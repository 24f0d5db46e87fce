import { Avatar as PaperAvatar } from 'react-native-paper';

import { fontFamilies, type Tone } from '@/constants/theme';

import { useAppTheme } from './theming';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'blue', size = 36 }: AvatarProps) {
  const colors = useAppTheme().tones[tone];
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colors.accent}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: colors.soft }}
      labelStyle={{ fontFamily: fontFamilies.semibold, fontSize: size * 0.36, lineHeight: size }}
    />
  );
}
