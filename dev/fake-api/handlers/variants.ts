import { getPage } from '../helpers';
import type { FakeHandlers } from '../types';

export const variantHandlers: FakeHandlers = {
  listVariants({ query }, rows) {
    const search = query.search?.toLowerCase() ?? '';
    const options = rows.variantOptions.filter(
      ({ variant }) =>
        `${variant.productName} ${variant.name} ${variant.sku}`.toLowerCase().includes(search) &&
        (!query.variantId || variant.id === query.variantId),
    );
    return getPage(options, query);
  },

  listVendorNames: ({ query }, rows) =>
    getPage(
      rows.vendors.filter(({ archived }) => !archived).map(({ id, name }) => ({ id, name })),
      query,
    ),
};
