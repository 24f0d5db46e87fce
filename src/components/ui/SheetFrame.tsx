import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, PanResponder, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createStylesHook } from './theming';
import { useLayout } from './useLayout';

const DISMISS_DRAG_DISTANCE = 80;

function slideToRest(offset: Animated.Value) {
  Animated.timing(offset, {
    toValue: 0,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

interface SheetFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onRequestClose: () => void;
  /** Covers the sheet, inside the same native modal. */
  cover?: ReactNode;
}

/** A bottom sheet on a compact window and a centered dialog otherwise. */
export function SheetFrame({ title, subtitle, onRequestClose, cover, children }: SheetFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const [offset] = useState(() => new Animated.Value(isCompact ? 320 : spacing.lg));

  useEffect(() => slideToRest(offset), [offset]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => isCompact,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          slideToRest(offset);
          if (dy > DISMISS_DRAG_DISTANCE) onRequestClose();
        },
      }),
    [isCompact, offset, onRequestClose],
  );

  return (
    <Overlay label={title} onRequestClose={onRequestClose}>
      <View
        aria-hidden={Boolean(cover)}
        style={[
          styles.frame,
          isCompact ? styles.bottomFrame : styles.centeredFrame,
          { paddingTop: insets.top + spacing.lg },
        ]}
      >
        <Animated.View
          style={[
            styles.surface,
            isCompact ? { paddingBottom: insets.bottom } : styles.dialog,
            { transform: [{ translateY: offset }] },
          ]}
        >
          <View {...dragResponder.panHandlers}>
            {isCompact && <View style={styles.handle} />}
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="secondary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label={t('common.actions.close')} onPress={onRequestClose} />
            </View>
          </View>
          {children}
        </Animated.View>
      </View>
      {cover}
    </Overlay>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  frame: { flex: 1, pointerEvents: 'box-none' },
  bottomFrame: { justifyContent: 'flex-end' },
  centeredFrame: { justifyContent: 'center', alignItems: 'center', paddingBottom: spacing.xl },
  surface: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  dialog: { width: 480, padding: spacing.xs, paddingTop: spacing.md, borderRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.controlBorder,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: 20 },
  titles: { flex: 1 },
}));
