import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ConfirmPanel, useDiscardTexts } from './ConfirmDialog';
import { SheetFrame } from './SheetFrame';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks for confirmation before a dismissal. */
  isDirty?: boolean;
  /** Ignores dismissals, so that the result of a pending save is not lost. */
  isBusy?: boolean;
  /** Stays visible under the scrolling `children`. */
  footer?: ReactNode;
}

/** A short form. It is open while mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isDirty = false,
  isBusy = false,
  footer,
  children,
}: SheetProps) {
  const discardTexts = useDiscardTexts();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    if (isBusy) return;
    if (!isDirty) return onClose();
    Keyboard.dismiss();
    setIsConfirming(!isConfirming);
  }

  return (
    <SheetFrame
      title={title}
      subtitle={subtitle}
      onRequestClose={requestClose}
      cover={
        isConfirming && (
          <ConfirmPanel
            {...discardTexts}
            hasScrim
            isDestructive
            onConfirm={onClose}
            onCancel={() => setIsConfirming(false)}
          />
        )
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    paddingHorizontal: 20,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
  },
  footer: {
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.sm,
  },
});
