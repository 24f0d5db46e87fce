import { getPage } from '../helpers';
import type { FakeHandlers } from '../types';

export const catalogHandlers: FakeHandlers = {
  listCategories: ({ query }, rows) =>
    getPage(
      rows.categories.filter((category) => query.includeArchived || !category.archived),
      query,
    ),
};
