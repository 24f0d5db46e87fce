import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text, useLayout } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ActivityEntry } from '@/services/api/generated';

import { describeEntry } from './describeEntry';

const SEPARATOR = ' · ';

interface ActivityRowProps {
  entry: ActivityEntry;
  /** Leaves out the details and the note, and shows the elapsed time in place of the time of day. */
  isBrief?: boolean;
}

export function ActivityRow({ entry, isBrief = false }: ActivityRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isCompact, hasLargeText } = useLayout();
  const { icon, tone, sentence, details } = describeEntry(entry, { t, formatters });
  const time = isBrief ? formatters.formatElapsedTime(entry.at) : formatters.formatTime(entry.at);
  const hasColumns = !isBrief && !isCompact && !hasLargeText;
  return (
    <Row
      accessible
      gap="md"
      align={isBrief || hasColumns ? 'center' : 'flex-start'}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <Column flex={1} style={styles.lines}>
        <Text variant="bodyStrong">{sentence}</Text>
        {!isBrief && details.length > 0 && (
          <Text variant="secondary" color="muted">
            {details.join(SEPARATOR)}
          </Text>
        )}
        {!isBrief && entry.note ? (
          <Text variant="secondary" color="muted">
            {t('activity.note', { note: entry.note })}
          </Text>
        ) : null}
        {!hasColumns && (
          <Text variant="secondary">
            {[entry.memberName, ...entry.locationNames, time].join(SEPARATOR)}
          </Text>
        )}
      </Column>
      {hasColumns && (
        <>
          <Column style={[styles.lines, styles.member]}>
            <Text weight="medium">{entry.memberName}</Text>
            {entry.locationNames.length > 0 && (
              <Text variant="secondary">{entry.locationNames.join(SEPARATOR)}</Text>
            )}
          </Column>
          <Text variant="secondary" align="right" isTabular style={styles.time}>
            {time}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  lines: { gap: 2 },
  member: { width: '22%' },
  time: { minWidth: 68 },
});
