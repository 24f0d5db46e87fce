import { useTranslation } from 'react-i18next';

import { createStylesHook, Field, IconTile, Row, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import type { CategoryIcon } from '@/services/api/generated';
import { zCategoryIcon } from '@/services/api/generated/zod.gen';

import { categoryAppearances } from '../categoryAppearances';

interface CategoryIconFieldProps {
  value: CategoryIcon | undefined;
  onChange: (value: CategoryIcon) => void;
}

export function CategoryIconField({ value, onChange }: CategoryIconFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('catalog.categories.icon');
  return (
    <Field label={label}>
      <Row wrap gap="none" role="radiogroup" aria-label={label} style={styles.grid}>
        {zCategoryIcon.options.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`catalog.categories.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value && styles.selected]}
          >
            <IconTile {...categoryAppearances[icon]} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  grid: { marginHorizontal: -spacing.xs },
  option: {
    padding: 3,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.card + 3,
  },
  selected: { borderColor: section.accent },
}));
