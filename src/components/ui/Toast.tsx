import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radius, shadows, sizes, spacing } from '@/constants/theme';

import type { Action } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theming';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: Action;
}

/** Replaces the visible toast. An open sheet covers toasts, so a sheet reports errors with `Banner`. */
export function showToast({ message, tone = 'success', action }: ToastOptions) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: tone,
    text1: message,
    props: { action },
    visibilityTime: action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

type ToastParams = ToastConfigParams<Pick<ToastOptions, 'action'>>;

function ToastContent({ type, text1, isVisible, hide, props: { action } }: ToastParams) {
  const styles = useStyles();
  const isError = type === 'error';
  // The library only moves a hidden toast off screen, where a screen reader could still reach it.
  if (!isVisible) return null;
  return (
    <View style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onBand" />
      <Text
        role={isError ? 'alert' : 'status'}
        color="onBand"
        weight="medium"
        style={styles.message}
      >
        {text1}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text color="onBand" weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastContent {...params} />,
  error: (params) => <ToastContent {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  // A toast must not cover a page's footer, which holds the next action.
  const footerHeight = sizes.control + spacing.xl;
  const bottomOffset = insets.bottom + spacing.lg + footerHeight + (isCompact ? sizes.tabBar : 0);
  return <Toast config={toastConfig} position="bottom" bottomOffset={bottomOffset} />;
}

const useStyles = createStylesHook(({ palette, tones }) => ({
  toast: {
    width: '92%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: palette.inverse,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: tones.red.band },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
}));
