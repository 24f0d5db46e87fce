import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, ConfirmDialog, Row, Text, useLayout } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ImportKind, ImportSummary } from '@/services/api/generated';

import type { PreviewStatus } from './getPreviewStatus';

interface CommitBarProps {
  kind: ImportKind;
  summary: ImportSummary;
  previewStatus: PreviewStatus;
  isRefreshing: boolean;
  isCommitting: boolean;
  onCommit: () => void;
}

function getCommitLabel(t: TFunction, { kind, summary, previewStatus }: CommitBarProps): string {
  const { createdCount, updatedCount } = summary;
  const hasFinalCounts = previewStatus !== 'question' && previewStatus !== 'blocked';
  if (!hasFinalCounts || createdCount + updatedCount === 0) return t('imports.commit.unavailable');
  if (updatedCount === 0) return t(`imports.commit.${kind}.add`, { count: createdCount });
  if (createdCount === 0) return t(`imports.commit.${kind}.update`, { count: updatedCount });
  return t('imports.commit.addAndUpdate', { createdCount, updatedCount });
}

function getStatus(props: CommitBarProps, isOnline: boolean) {
  if (props.isCommitting) return 'committing';
  if (props.isRefreshing) return 'refreshing';
  return isOnline ? props.previewStatus : 'offline';
}

export function CommitBar(props: CommitBarProps) {
  const { kind, summary, isCommitting, onCommit } = props;
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const status = getStatus(props, useIsOnline());
  const [isConfirming, setIsConfirming] = useState(false);
  const isStacked = isCompact || hasLargeText;
  const Stack = isStacked ? Column : Row;

  return (
    <Stack gap="sm">
      <Text
        variant="secondary"
        aria-live="polite"
        style={isStacked ? styles.stackedStatus : styles.inlineStatus}
      >
        {t(`imports.commit.status.${status}`)}
      </Text>
      <Button
        label={getCommitLabel(t, props)}
        isLoading={isCommitting}
        disabled={status !== 'ready' && !isCommitting}
        onPress={summary.updatedCount > 0 ? () => setIsConfirming(true) : onCommit}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`imports.commit.${kind}.confirmTitle`, { count: summary.updatedCount })}
          message={t('imports.commit.confirmMessage')}
          confirmLabel={t('imports.commit.confirm')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onCommit();
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stackedStatus: { textAlign: 'center' },
  inlineStatus: { flex: 1 },
  button: { minWidth: 220 },
});
