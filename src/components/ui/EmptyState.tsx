import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Fills and centers in its parent. `children` are the buttons for the next action. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <View style={styles.block}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={[styles.block, styles.actions]}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.lg,
  },
  block: { width: '100%', maxWidth: 328, gap: spacing.sm },
  actions: { marginTop: spacing.sm },
});
