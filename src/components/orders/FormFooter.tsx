import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { SubmitErrorBanner } from '@/components/editing/SubmitErrorBanner';
import { Row, useLayout } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiError } from '@/services/api/ApiError';
import { isOrderConflict } from '@/utils/orderChange';

interface FormFooterProps extends PropsWithChildren {
  summary: ReactNode;
  submitError: ApiError | undefined;
  onRetry: () => void;
}

/** A form's totals and buttons, under the reason that they are disabled or that saving failed. */
export function FormFooter({ summary, submitError, onRetry, children }: FormFooterProps) {
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNotice />
      {isOnline && <SubmitErrorBanner error={submitError} onRetry={onRetry} />}
      <View style={isCompact ? styles.stacked : styles.inline}>
        {summary}
        <Row>{children}</Row>
      </View>
    </>
  );
}

/** A conflict has its own notice, and its error is obsolete once that notice was answered. */
export const omitConflict = (error: ApiError | undefined) =>
  error && !isOrderConflict(error) ? error : undefined;

export const footerButtonStyle = { flexGrow: 1, flexShrink: 1 };

const styles = StyleSheet.create({
  stacked: { gap: spacing.sm },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
