import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSourceLink } from '@/components/documents/useSourceLink';
import {
  Column,
  Icon,
  type IconName,
  IconTile,
  Row,
  StatusBadge,
  Text,
  Touchable,
  useLayout,
} from '@/components/ui';
import { radius, sizes, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { JournalEntry, JournalSourceType, JournalSyncStatus } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

const sourceAppearances: Record<JournalSourceType, { icon: IconName; tone: Tone }> = {
  receipt: { icon: 'download-outline', tone: 'amber' },
  reconcile: { icon: 'git-compare-outline', tone: 'amber' },
  adjustment: { icon: 'cube-outline', tone: 'green' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'indigo' },
};

const statusTones: Record<JournalSyncStatus, Tone> = {
  pending: 'amber',
  synced: 'green',
  failed: 'red',
};

/** What an entry records and how its sync stands. It opens the order or transfer where it may. */
export function EntryHeading({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { hasLargeText, isSmallPhone } = useLayout();
  const hasTile = !isSmallPhone && !hasLargeText;
  const { sourceType, transferId } = entry;
  const isTransferLoss = sourceType === 'adjustment' && transferId !== undefined;
  const openSource = useSourceLink(
    isTransferLoss ? { sourceType: 'transfer', sourceId: transferId } : entry,
  );
  const details = joinDetails(
    t(`journal.sources.${isTransferLoss ? 'transferLoss' : sourceType}`),
    entry.locationNames.join(', '),
    formatTime(entry.createdAt),
  );
  const status = t(`journal.statuses.${entry.syncStatus}`);
  const badge = <StatusBadge label={status} tone={statusTones[entry.syncStatus]} />;

  const content = (
    <Row gap="md" align="flex-start" style={styles.content}>
      {hasTile && <IconTile {...sourceAppearances[sourceType]} />}
      <Column gap="none" flex={1}>
        {hasLargeText && <Row>{badge}</Row>}
        <Row align="flex-start" justify="space-between">
          <Row gap="xs" style={styles.title}>
            <Text variant="bodyStrong" style={styles.title}>
              {entry.description}
            </Text>
            {openSource && <Icon name="chevron-forward" size={16} color="secondary" />}
          </Row>
          {!hasLargeText && badge}
        </Row>
        <Text variant="secondary">{details}</Text>
      </Column>
    </Row>
  );
  if (!openSource) return content;
  return (
    <Touchable
      role="link"
      aria-label={joinDetails(entry.description, details, status)}
      onPress={openSource}
      style={styles.link}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.touchTarget },
  title: { flexShrink: 1, minWidth: 0 },
  link: { borderRadius: radius.control },
});
