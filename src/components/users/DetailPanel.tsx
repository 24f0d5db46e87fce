import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar, Card, Column, createStylesHook, Row, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';

interface DetailPanelProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  tone: Tone;
  /** Stays visible under the scrolling `children`. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The card that shows one person or invitation. */
export function DetailPanel({
  title,
  subtitle,
  tone,
  footer,
  scrollRef,
  children,
}: DetailPanelProps) {
  const styles = useStyles();
  return (
    <Card variant="plain" style={styles.card}>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <Row gap="md">
          <Avatar name={title} tone={tone} size={48} />
          <Column gap="none" flex={1}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text variant="secondary">{subtitle}</Text>
          </Column>
        </Row>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

/** Makes the buttons in a footer's row share its width. */
export const FOOTER_BUTTON_STYLE = { flexGrow: 1 };

const useStyles = createStylesHook(({ palette }) => ({
  card: { flex: 1, marginBottom: spacing.lg },
  content: { padding: spacing.lg, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
