import { useTranslation } from 'react-i18next';

import { Button, Card, Column, ListRow, Text } from '@/components/ui';
import type { Variant } from '@/services/api/generated';

interface RemovedVariantsCardProps {
  variants: Variant[];
  onRestore: (variant: Variant) => void;
}

export function RemovedVariantsCard({ variants, onRestore }: RemovedVariantsCardProps) {
  const { t } = useTranslation();

  if (variants.length === 0) return null;
  return (
    <Column gap="sm">
      <Card variant="rows" title={t('catalog.editor.removedVariants')}>
        {variants.map((variant) => {
          const name = variant.name || variant.sku;
          return (
            <ListRow
              key={variant.id}
              title={name}
              subtitle={variant.name ? variant.sku : undefined}
              trailing={
                <Button
                  variant="text"
                  label={t('common.editing.restore')}
                  accessibilityLabel={t('common.editing.restoreNamed', { name })}
                  onPress={() => onRestore(variant)}
                />
              }
            />
          );
        })}
      </Card>
      <Text variant="secondary" align="center">
        {t('catalog.editor.removedVariantsHint')}
      </Text>
    </Column>
  );
}
