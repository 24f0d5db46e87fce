import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row, Text, useLayout } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRetryJournalEntry } from '@/hooks/useJournal';
import type { AccountCodes, JournalEntry } from '@/services/api/generated';

import { describeLines } from './describeLines';
import { EntryHeading } from './EntryHeading';
import { EntryLines } from './EntryLines';
import { RetryButton } from './RetryButton';

const MIN_WIDTH_FOR_TWO_COLUMNS = 1100;

interface JournalEntryRowProps {
  entry: JournalEntry;
  accountCodes: AccountCodes | undefined;
}

export function JournalEntryRow({ entry, accountCodes }: JournalEntryRowProps) {
  const { hasLargeText } = useLayout();
  const hasTwoColumns = useWindowDimensions().width >= MIN_WIDTH_FOR_TWO_COLUMNS && !hasLargeText;
  return (
    <Column gap="sm" style={styles.row}>
      <View style={hasTwoColumns ? styles.twoColumns : styles.oneColumn}>
        <View style={hasTwoColumns && styles.column}>
          <EntryHeading entry={entry} />
        </View>
        <EntryLines
          lines={describeLines(entry.lines, accountCodes)}
          style={hasTwoColumns && styles.column}
        />
      </View>
      {entry.lastError ? <LastAttempt entry={entry} /> : null}
    </Column>
  );
}

function LastAttempt({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const retry = useRetryJournalEntry(entry.id);
  const Stack = hasLargeText ? Column : Row;
  return (
    <Stack gap="md">
      <Column gap="none" flex={hasLargeText ? undefined : 1}>
        <Text variant="secondary" color={entry.syncStatus === 'failed' ? 'red' : 'amber'}>
          {entry.lastError}
        </Text>
        <Text variant="secondary">{t('journal.attempts', { count: entry.attempts })}</Text>
      </Column>
      {entry.allowedActions.includes('retry') && (
        <RetryButton
          variant="secondary"
          label={t('common.actions.retry')}
          accessibilityLabel={t('journal.retryLabel', { description: entry.description })}
          retry={retry}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  oneColumn: { gap: spacing.sm },
  twoColumns: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { flex: 1 },
});
