import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { createStylesHook } from './theming';

interface OverlayProps extends PropsWithChildren {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Android Back and a press on the scrim. */
  onRequestClose: () => void;
}

/**
 * Uses a native modal because Paper's portal would detach `children` from their React contexts.
 * It has no native transition, since iOS cannot present one modal while another is animating out.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const styles = useStyles();

  // A keyboard that an underlying field opened would otherwise cover the overlay.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onRequestClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  scrim: { backgroundColor: palette.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
