import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, OptionSheet, StatusBadge, Text } from '@/components/ui';
import type {
  ImportColumn,
  ImportColumnMapping,
  ImportField,
  ImportKind,
} from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import { FIELDS_BY_KIND } from './fields';

const MAX_COLUMNS_WITHOUT_COLLAPSING = 10;

interface ColumnsCardProps {
  kind: ImportKind;
  columns: ImportColumn[];
  disabled: boolean;
  onChange: (columns: ImportColumnMapping[]) => void;
}

/** Gives `field` to one column and takes it from the column that had it. */
function assignField(columns: ImportColumn[], columnIndex: number, field: ImportField) {
  return columns.map((column): ImportColumnMapping => {
    if (column.index === columnIndex) return { index: column.index, field };
    return { index: column.index, field: column.field === field ? 'ignored' : column.field };
  });
}

export function ColumnsCard({ kind, columns, disabled, onChange }: ColumnsCardProps) {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();
  // Without a SKU column the user has to map by hand, so every column starts visible.
  const [showsIgnored, setShowsIgnored] = useState(
    columns.length <= MAX_COLUMNS_WITHOUT_COLLAPSING ||
      !columns.some(({ field }) => field === 'sku'),
  );
  const visibleColumns = columns.filter(({ field }) => showsIgnored || field !== 'ignored');
  const hiddenCount = columns.length - visibleColumns.length;
  const fieldOptions: ImportField[] = ['ignored', ...FIELDS_BY_KIND[kind]];

  return (
    <>
      <Card title={t('imports.columns.title')} variant="rows">
        {visibleColumns.map((column) => {
          const field = t(`imports.fields.${column.field}.label`);
          return (
            <ListRow
              key={column.index}
              title={column.header}
              accessibilityLabel={t('imports.columns.label', { header: column.header, field })}
              trailing={
                <StatusBadge label={field} tone={column.field === 'ignored' ? 'gray' : 'green'} />
              }
              hasChevron
              onPress={disabled ? undefined : () => setEditedColumn(column)}
            >
              <Text variant="secondary" numberOfLines={1}>
                {joinDetails(...column.samples) || t('imports.columns.empty')}
              </Text>
            </ListRow>
          );
        })}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('imports.columns.showIgnored', { count: hiddenCount })}
            onPress={() => setShowsIgnored(true)}
          />
        )}
      </Card>
      {editedColumn && (
        <OptionSheet
          title={t('imports.columns.sheetTitle', { header: editedColumn.header })}
          options={fieldOptions.map((field) => ({
            value: field,
            label: t(`imports.fields.${field}.label`),
            description: t(`imports.fields.${field}.description`),
          }))}
          value={editedColumn.field}
          onSelect={(field) => onChange(assignField(columns, editedColumn.index, field))}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}
