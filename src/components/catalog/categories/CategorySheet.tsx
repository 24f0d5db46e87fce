import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ArchiveButton } from '@/components/editing/ArchiveButton';
import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormTextField, Sheet } from '@/components/ui';
import { useSaveCategory, useSetCategoryArchived } from '@/hooks/useCategoryMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { Category } from '@/services/api/generated';
import { zCategoryInput } from '@/services/api/generated/zod.gen';

import { CategoryIconField } from './CategoryIconField';

interface CategorySheetProps {
  /** Absent when adding a category. */
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const form = useForm({
    resolver: zodResolver(zCategoryInput),
    defaultValues: { name: category?.name ?? '', icon: category?.icon ?? 'general' },
  });
  const submission = useFormSubmit(form, useSaveCategory(category?.id), (saved) => {
    onSaved?.(saved);
    onClose();
    announceSuccess(
      t(category ? 'common.editing.savedToast' : 'common.editing.addedToast', {
        name: saved.name,
      }),
    );
  });

  return (
    <Sheet
      title={t(category ? 'catalog.categories.edit' : 'catalog.categories.new')}
      isDirty={form.formState.isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={
        <SubmitBar
          {...submission}
          label={t(category ? 'common.actions.saveChanges' : 'catalog.categories.add')}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('catalog.categories.name')}
        placeholder={t('catalog.categories.namePlaceholder')}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="icon"
        render={({ field }) => <CategoryIconField value={field.value} onChange={field.onChange} />}
      />
      {category && <ArchiveCategoryButton category={category} onArchived={onClose} />}
    </Sheet>
  );
}

function ArchiveCategoryButton({
  category,
  onArchived,
}: {
  category: Category;
  onArchived: () => void;
}) {
  const { t } = useTranslation();
  const mutation = useSetCategoryArchived(category.id);
  return (
    <ArchiveButton
      label={t('catalog.categories.archive')}
      entityName={category.name}
      message={t('catalog.categories.archiveMessage')}
      mutation={mutation}
      onArchived={onArchived}
    />
  );
}
