import type { Href } from 'expo-router';

/** The product editor, prefilled from a `search` that matched nothing. */
export function getNewProductHref(search: string): Href {
  // Several words are a product's name rather than its SKU.
  const params = /\s/.test(search) ? { name: search } : { sku: search };
  return { pathname: '/catalog/new', params };
}
