import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, shadows, spacing } from '@/constants/theme';

import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';
import { createStylesHook } from './theming';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
}

export function useDiscardTexts() {
  const { t } = useTranslation();
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
  };
}

/** The content of a confirmation, for use inside an open `Overlay`. */
export function ConfirmPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  error,
  hasScrim = false,
}: ConfirmDialogProps & { hasScrim?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.frame, hasScrim ? styles.scrim : styles.passThrough]}
    >
      <View role="alertdialog" aria-label={title} style={styles.panel}>
        <ScrollView style={styles.body} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          {error ? <Banner tone="error" message={error} /> : null}
        </ScrollView>
        <Row wrap>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            disabled={isLoading}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
            style={styles.button}
          />
        </Row>
      </View>
    </View>
  );
}

/** Asks before an irreversible action. It is open while mounted. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  function requestClose() {
    if (!props.isLoading) props.onCancel();
  }

  return (
    <Overlay label={props.title} onRequestClose={requestClose}>
      <ConfirmPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 56,
  },
  scrim: { backgroundColor: palette.scrim },
  passThrough: { pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    padding: spacing.xl,
    gap: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  body: { flexGrow: 0 },
  content: { gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
