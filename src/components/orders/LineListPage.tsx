import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Column, createStylesHook, Page, useLayout } from '@/components/ui';
import type { PageHeaderProps } from '@/components/ui/PageHeader';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { radius, spacing } from '@/constants/theme';

interface LineListPageProps<Line> extends PageHeaderProps {
  lines: readonly Line[];
  renderLine: (line: Line, index: number) => ReactElement;
  /** The first row of the lines' card: a title or the column headings. */
  linesHeader: ReactNode;
  /** The last row of the lines' card. */
  linesFooter?: ReactNode;
  contentAbove?: ReactNode;
  contentBelow?: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/**
 * A page around a virtualized card of up to 500 lines. It uses FlatList because FlashList would
 * recycle a focused quantity input for another line.
 */
export function LineListPage<Line extends { id: string }>({
  lines,
  renderLine,
  linesHeader,
  linesFooter,
  contentAbove,
  contentBelow,
  footer,
  onRefresh,
  ...headerProps
}: LineListPageProps<Line>) {
  const styles = useStyles();
  const { gutter, isCompact } = useLayout();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Page {...headerProps}>
      <View style={[styles.body, { marginHorizontal: -gutter }]}>
        <FlatList
          data={lines}
          keyExtractor={(line) => line.id}
          renderItem={({ item, index }) => (
            <View
              style={[styles.line, !linesFooter && index === lines.length - 1 && styles.cardBottom]}
            >
              {renderLine(item, index)}
            </View>
          )}
          ListHeaderComponent={
            <Column>
              {contentAbove}
              <View style={styles.cardTop}>{linesHeader}</View>
            </Column>
          }
          ListFooterComponent={
            <Column>
              <View style={linesFooter ? styles.cardBottom : undefined}>{linesFooter}</View>
              {contentBelow}
            </Column>
          }
          windowSize={7}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: spacing.lg }}
        />
        {footer ? (
          <View style={[styles.footer, { paddingHorizontal: gutter }, !isCompact && styles.tall]}>
            {footer}
          </View>
        ) : null}
      </View>
    </Page>
  );
}

const useStyles = createStylesHook(({ palette }) => {
  const cardSides = {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  } as const;
  return {
    body: { flex: 1, marginTop: -spacing.lg },
    cardTop: {
      ...cardSides,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    line: { ...cardSides, borderTopWidth: 1, borderTopColor: palette.divider },
    cardBottom: {
      ...cardSides,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    footer: {
      paddingVertical: spacing.md,
      gap: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.card,
    },
    tall: { paddingVertical: spacing.lg },
  };
});
