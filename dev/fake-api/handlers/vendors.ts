import { randomUUID } from 'node:crypto';

import Big from 'big.js';

import type { VendorItemInput } from '@/services/api/generated';

import { getPage, getRow } from '../helpers';
import type { FakeHandlers } from '../types';
import { buildVendor } from '../vendorBuilders';

function buildItemValues({ itemNumber = '', ...input }: VendorItemInput) {
  return {
    ...input,
    itemNumber,
    unitCost: new Big(input.packPrice).div(input.packSize).toFixed(4),
  };
}

export const vendorHandlers: FakeHandlers = {
  listVendors: ({ query }, rows) =>
    getPage(
      rows.vendors.filter(
        ({ name, archived }) =>
          archived === Boolean(query.archived) && name.includes(query.search ?? ''),
      ),
      query,
    ),

  getVendor: ({ path }, rows) => getRow(rows.vendors, path.id),

  createVendor({ body }, rows) {
    const vendor = buildVendor(body);
    rows.vendors.push(vendor);
    return vendor;
  },

  updateVendor: ({ path, body }, rows) => Object.assign(getRow(rows.vendors, path.id), body),

  setVendorArchived: ({ path, body }, rows) => Object.assign(getRow(rows.vendors, path.id), body),

  listVendorOrders: ({ path, query }, rows) =>
    getPage(
      rows.orders.filter(({ vendorId }) => vendorId === path.id),
      query,
    ),

  listVendorCatalog: ({ path, query }, rows) =>
    getPage(
      rows.vendorCatalog.filter(
        ({ variant, item }) =>
          (!item || item.vendorId === path.id) && variant.productName.includes(query.search ?? ''),
      ),
      query,
    ),

  createVendorItem({ path, body }, rows) {
    const variant = getRow(
      [...rows.variantOptions, ...rows.vendorCatalog].map((row) => row.variant),
      body.variantId,
    );
    const item = { id: randomUUID(), vendorId: path.id, ...buildItemValues(body) };
    rows.vendorCatalog.push({ variant, item });
    return item;
  },

  updateVendorItem({ path, body }, rows) {
    const items = rows.vendorCatalog.flatMap(({ item }) => item ?? []);
    return Object.assign(getRow(items, path.id), buildItemValues(body));
  },

  deleteVendorItem({ path }, rows) {
    rows.vendorCatalog = rows.vendorCatalog.filter(({ item }) => item?.id !== path.id);
  },
};
