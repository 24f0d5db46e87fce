import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useAppTheme } from './theming';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 40, isRound = false }: IconTileProps) {
  const { tones, sectionTone } = useAppTheme();
  const tileTone = tone ?? sectionTone;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : size / 4,
        backgroundColor: tones[tileTone].soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={tileTone} />
    </View>
  );
}
