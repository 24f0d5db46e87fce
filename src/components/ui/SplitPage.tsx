import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '@/constants/theme';

import { Page } from './Page';
import type { PageHeaderProps } from './PageHeader';
import { useLayout } from './useLayout';
import { useRefreshControl } from './useRefreshControl';

const BACK_SWIPE_DISTANCE = 60;

interface SplitPageProps extends Omit<PageHeaderProps, 'onBack'> {
  list: ReactNode;
  /** The selected item's cards, or nothing when no item is selected. */
  detail: ReactNode;
  /** Replaces the page header while the detail fills the page. */
  detailHeader: Omit<PageHeaderProps, 'onBack'>;
  /** Fills the detail pane when no item is selected. Without it the list takes the full width. */
  placeholder?: ReactNode;
  onCloseDetail: () => void;
}

/**
 * A list beside its detail on an expanded window, and under it otherwise. Both panes keep their
 * position in the tree, so a rotation preserves scroll offsets, typed text and open sheets.
 */
export function SplitPage({
  list,
  detail,
  detailHeader,
  placeholder,
  onCloseDetail,
  ...listHeader
}: SplitPageProps) {
  const { isExpanded, gutter } = useLayout();
  const isListCovered = Boolean(detail) && !isExpanded;
  const detailContent = detail || (isExpanded && placeholder);

  useFocusEffect(
    useCallback(() => {
      if (!isListCovered) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCloseDetail();
        return true;
      });
      return () => subscription.remove();
    }, [isListCovered, onCloseDetail]),
  );

  const backSwipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(spacing.lg)
    .onEnd(({ translationX }) => {
      if (translationX > BACK_SWIPE_DISTANCE) onCloseDetail();
    });

  return (
    <Page {...(isListCovered ? { ...detailHeader, onBack: onCloseDetail } : listHeader)}>
      <View style={styles.panes}>
        <View aria-hidden={isListCovered} style={[styles.pane, isListCovered && styles.covered]}>
          {list}
        </View>
        {detailContent ? (
          <View style={[styles.pane, isListCovered && StyleSheet.absoluteFill]}>
            {detailContent}
          </View>
        ) : null}
      </View>
      {isListCovered && (
        <GestureDetector gesture={backSwipe}>
          <View style={[styles.swipeEdge, { width: gutter }]} />
        </GestureDetector>
      )}
    </Page>
  );
}

/** A scrolling column of cards, for a pane of `SplitPage`. */
export function ScrollPane({
  onRefresh,
  children,
}: {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  pane: { flex: 1, gap: spacing.sm },
  covered: { opacity: 0, pointerEvents: 'none' },
  swipeEdge: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  scrollContent: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.lg },
});
