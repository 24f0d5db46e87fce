import { View } from 'react-native';

import { createStylesHook, Icon, Text } from '@/components/ui';
import { radius } from '@/constants/theme';

export const MARKER_SIZE = 32;

export type StepState = 'done' | 'inProgress' | 'pending' | 'stopped';

export function StepMarker({ state, stepNumber }: { state: StepState; stepNumber: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, styles[state]]}>
      {state === 'done' && <Icon name="checkmark" size={18} color="green" />}
      {state === 'stopped' && <Icon name="close" size={18} color="red" />}
      {(state === 'inProgress' || state === 'pending') && (
        <Text
          variant="label"
          color={state === 'inProgress' ? 'onBand' : 'muted'}
          maxFontSizeMultiplier={1.3}
        >
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ section, tones }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: tones.green.soft },
  inProgress: { backgroundColor: section.band },
  pending: { backgroundColor: tones.gray.soft },
  stopped: { backgroundColor: tones.red.soft },
}));
