import { randomUUID } from 'node:crypto';

import type { Product, ProductInput } from '@/services/api/generated';

import { buildCategory } from '../builders';
import { buildProduct } from '../catalogBuilders';
import { FakeHttpError, getPage, getRow } from '../helpers';
import type { FakeHandlers } from '../types';

function buildSavedProduct(input: ProductInput, stored?: Product): Product {
  const { name, unit, categoryId, defaultVendorId, variants } = input;
  return buildProduct(
    {
      id: stored?.id ?? randomUUID(),
      name,
      unit,
      categoryId: categoryId ?? undefined,
      defaultVendorId: defaultVendorId ?? undefined,
      version: (stored?.version ?? 0) + 1,
    },
    variants.map((variant) => ({ ...variant, id: variant.id ?? randomUUID(), stockLevels: [] })),
  );
}

function hasText({ name, variants }: Product, search: string): boolean {
  return [name, ...variants.map(({ sku }) => sku)].some((text) => text.includes(search));
}

export const catalogHandlers: FakeHandlers = {
  listCategories: ({ query }, rows) =>
    getPage(
      rows.categories.filter((category) => query.includeArchived || !category.archived),
      query,
    ),

  createCategory({ body }, rows) {
    const category = buildCategory(body);
    rows.categories.push(category);
    return category;
  },

  updateCategory: ({ path, body }, rows) => Object.assign(getRow(rows.categories, path.id), body),

  setCategoryArchived: ({ path, body }, rows) =>
    Object.assign(getRow(rows.categories, path.id), body),

  listProducts: ({ query }, rows) =>
    getPage(
      rows.products.filter(
        (product) =>
          product.archived === Boolean(query.archived) &&
          (!query.categoryId || product.categoryId === query.categoryId) &&
          hasText(product, query.search ?? ''),
      ),
      query,
    ),

  getProduct: ({ path }, rows) => getRow(rows.products, path.id),

  createProduct({ body }, rows) {
    const product = buildSavedProduct(body);
    rows.products.push(product);
    return product;
  },

  updateProduct({ path, body }, rows) {
    const saved = buildSavedProduct(body, getRow(rows.products, path.id));
    rows.products = rows.products.map((product) => (product.id === saved.id ? saved : product));
    return saved;
  },

  setProductArchived: ({ path, body }, rows) => Object.assign(getRow(rows.products, path.id), body),

  lookUpVariant({ query }, rows) {
    for (const { name, unit, variants } of rows.products) {
      const variant = variants.find(({ sku }) => sku === query.sku);
      if (variant) return { ...variant, productName: name, unit };
    }
    throw new FakeHttpError({ status: 404, code: 'not_found', message: 'No match' });
  },
};
