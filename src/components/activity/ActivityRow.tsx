import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text } from '@/components/ui';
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
  const { icon, tone, sentence, details } = describeEntry(entry, { t, formatters });
  const time = isBrief ? formatters.formatElapsedTime(entry.at) : formatters.formatTime(entry.at);
  return (
    <Row accessible gap="md" align={isBrief ? 'center' : 'flex-start'} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" flex={1} style={styles.texts}>
        <Text variant="bodyStrong">{sentence}</Text>
        {!isBrief && details.length > 0 && (
          <Text variant="secondary" color="text">
            {details.join(SEPARATOR)}
          </Text>
        )}
        {!isBrief && entry.note ? (
          <Text variant="secondary" color="muted">
            {t('activity.note', { note: entry.note })}
          </Text>
        ) : null}
        <Text variant="secondary">
          {[entry.memberName, ...entry.locationNames, time].join(SEPARATOR)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  texts: { gap: 2 },
});
