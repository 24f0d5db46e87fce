import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import { createStylesHook } from './theming';
import { useLayout } from './useLayout';
import { useRefreshControl } from './useRefreshControl';

type BasePageProps = PropsWithChildren<PageHeaderProps>;

function PageFrame({ children, ...headerProps }: BasePageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  // The tab bar covers the bottom inset on a compact window, and the sidebar the left inset otherwise.
  const safePadding = { paddingBottom: isCompact ? 0 : insets.bottom, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <PageHeader {...headerProps} />
      <View style={[styles.fill, safePadding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** A page whose content scrolls by itself, such as a `PagedList`. */
export function Page({ children, ...headerProps }: BasePageProps) {
  const styles = useStyles();
  const { gutter } = useLayout();
  return (
    <PageFrame {...headerProps}>
      <View style={[styles.body, { paddingHorizontal: gutter }]}>{children}</View>
    </PageFrame>
  );
}

interface ScrollPageProps extends BasePageProps {
  onRefresh?: () => Promise<unknown>;
  /** Limits the content to a readable width on a tablet. */
  isNarrow?: boolean;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
}

export function ScrollPage({
  onRefresh,
  isNarrow = false,
  footer,
  children,
  ...headerProps
}: ScrollPageProps) {
  const styles = useStyles();
  const { gutter } = useLayout();
  const refreshControl = useRefreshControl(onRefresh);
  const columnStyle = [{ paddingHorizontal: gutter }, isNarrow && styles.narrow];
  return (
    <PageFrame {...headerProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[styles.scrollContent, columnStyle]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.footerContent, columnStyle]}>{footer}</View>
        </View>
      ) : null}
    </PageFrame>
  );
}

/** A long form that scrolls under its fixed primary action. */
export function FormPage(props: BasePageProps & { footer: ReactNode }) {
  return <ScrollPage isNarrow {...props} />;
}

const useStyles = createStylesHook(({ palette }) => ({
  page: { flex: 1, backgroundColor: palette.background },
  fill: { flex: 1 },
  body: { flex: 1, paddingTop: spacing.lg, gap: spacing.sm },
  scrollContent: { flexGrow: 1, paddingVertical: spacing.lg, gap: spacing.lg },
  narrow: { width: '100%', maxWidth: sizes.form, alignSelf: 'center' },
  footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.card },
  footerContent: { paddingVertical: spacing.md, gap: spacing.sm },
}));
