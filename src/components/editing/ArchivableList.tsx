import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui';

interface ArchivableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** A short list in two cards: the active rows, then the archived ones. */
export function ArchivableList<Item extends { id: string; archived: boolean }>({
  items,
  renderItem,
}: ArchivableListProps<Item>) {
  const { t } = useTranslation();
  const renderRow = (item: Item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>;
  const activeRows = items.filter((item) => !item.archived).map(renderRow);
  const archivedRows = items.filter((item) => item.archived).map(renderRow);
  return (
    <>
      {activeRows.length > 0 && <Card variant="rows">{activeRows}</Card>}
      {archivedRows.length > 0 && (
        <Card variant="rows" title={t('common.editing.archived')}>
          {archivedRows}
        </Card>
      )}
    </>
  );
}
