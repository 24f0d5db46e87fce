import { useMutation } from '@tanstack/react-query';

import {
  type CategoryInput,
  createCategory,
  setCategoryArchived,
  updateCategory,
} from '@/services/api/generated';

/** Updates the category with `categoryId`, or creates one without it. */
export function useSaveCategory(categoryId: string | undefined) {
  return useMutation({
    async mutationFn(body: CategoryInput) {
      const response = categoryId
        ? await updateCategory({ path: { id: categoryId }, body })
        : await createCategory({ body });
      return response.data;
    },
  });
}

export function useSetCategoryArchived(categoryId: string) {
  return useMutation({
    mutationFn: (archived: boolean) =>
      setCategoryArchived({ path: { id: categoryId }, body: { archived } }),
  });
}
