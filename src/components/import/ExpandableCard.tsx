import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface ExpandableCardProps {
  title: string;
  action?: ReactNode;
  /** Shown above `rows`. */
  header?: ReactNode;
  rows: ReactElement[];
  initialRowCount: number;
  /** Whether the server sent only the first of a longer list. */
  isTruncated: boolean;
}

export function ExpandableCard(props: ExpandableCardProps) {
  const { title, action, header, rows, initialRowCount, isTruncated } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, initialRowCount);
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <Card title={title} action={action} variant="rows">
      {header}
      {visibleRows}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('imports.list.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hiddenCount === 0 && isTruncated && (
        <Text variant="secondary" align="center" style={styles.note}>
          {t('imports.list.truncated', { count: rows.length })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.lg } });
