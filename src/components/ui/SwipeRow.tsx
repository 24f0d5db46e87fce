import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing, type Tone } from '@/constants/theme';

import type { Action } from './Banner';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAppTheme } from './theming';
import { Touchable } from './Touchable';

interface SwipeRowProps extends PropsWithChildren {
  /** Revealed by a left swipe. It is hidden from screen readers, so it needs a visible alternative. */
  action: Action & { icon: IconName; tone?: Tone };
  /** Identifies the item, so that a recycled list cell does not stay open. */
  itemKey: string;
  disabled?: boolean;
}

export function SwipeRow({ action, itemKey, disabled = false, children }: SwipeRowProps) {
  const { tones, sectionTone } = useAppTheme();

  function renderAction(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    return (
      <View aria-hidden>
        <Touchable
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            action.onPress();
          }}
          style={[styles.action, { backgroundColor: tones[action.tone ?? sectionTone].band }]}
        >
          <Icon name={action.icon} color="onBand" />
          <Text variant="label" color="onBand">
            {action.label}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      key={itemKey}
      enabled={!disabled}
      overshootRight={false}
      renderRightActions={renderAction}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minWidth: 88,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
