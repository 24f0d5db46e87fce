import type { Page } from '@playwright/test';

import {
  approvePurchaseOrder,
  createProduct,
  createPurchaseOrder,
  createVendor,
  createVendorItem,
  getProduct,
  receivePurchaseOrder,
  sendPurchaseOrder,
  submitPurchaseOrder,
  type PurchaseOrder,
  type PurchaseOrderInput,
} from '@/services/api/generated';

import { createMember, type Owner } from './accounts';

interface SupplyOptions {
  name?: string;
  sku?: string;
  unit?: string;
  unitCost?: string;
}

/** Creates a product with 6 units at the owner's first location. */
export async function createSupply(owner: Owner, options: SupplyOptions = {}) {
  const { name = 'Nitrile gloves', sku = 'GLV-NIT', unit = 'box', unitCost = '14.50' } = options;
  const stockLevels = [{ locationId: owner.locationId, openingQuantity: 6, reorderThreshold: 4 }];
  const { data: product } = await createProduct({
    client: owner.client,
    body: { name, unit, variants: [{ sku, unitCost, stockLevels }] },
  });
  const [variant] = product.variants;
  if (!variant) throw new Error(`product ${product.id} has no variant`);
  return variant;
}

export async function getOnHand(owner: Owner, productId: string) {
  const { data } = await getProduct({ client: owner.client, path: { id: productId } });
  return data.variants[0]?.stockLevels?.[0]?.onHand;
}

/** The address is unique, since every test shares one inbox. */
export async function createSupplier(owner: Owner, name = 'Northline Dental Supply') {
  const body = { name, email: `orders-${owner.locationId.slice(-6)}@northline.example` };
  return (await createVendor({ client: owner.client, body })).data;
}

/** Lists a variant with a vendor as a case of 10. */
export const createCaseItem = (
  owner: Owner,
  vendorId: string,
  variantId: string,
  packPrice = '120.00',
) =>
  createVendorItem({
    client: owner.client,
    path: { id: vendorId },
    body: { variantId, itemNumber: 'NL-4410', packSize: 10, packPrice },
  });

export const createBuyer = (owner: Owner, role: 'staff' | 'manager', displayName: string) =>
  createMember(owner, { role, displayName, screens: ['purchase_orders', 'inventory'] });

const orderSteps = [submitPurchaseOrder, approvePurchaseOrder, sendPurchaseOrder];
const stepCounts = { draft: 0, submitted: 1, approved: 2, sent: 3 };

export async function createOrder(
  owner: Owner,
  status: keyof typeof stepCounts,
  input: Omit<PurchaseOrderInput, 'locationId'>,
) {
  const { client, locationId } = owner;
  let order = (await createPurchaseOrder({ client, body: { ...input, locationId } })).data;
  for (const sendStep of orderSteps.slice(0, stepCounts[status])) {
    order = (await sendStep({ client, path: { id: order.id }, body: {} })).data;
  }
  return order;
}

/** Receives `quantities[index]` units of each line. */
export async function receiveDelivery(owner: Owner, order: PurchaseOrder, quantities: number[]) {
  const lines = order.lines.map(({ id }, index) => ({
    lineId: id,
    quantity: quantities[index] ?? 0,
  }));
  const body = { lines, packingSlipNumber: 'PS-88213' };
  return (await receivePurchaseOrder({ client: owner.client, path: { id: order.id }, body })).data;
}

// Pages lower in the stack stay in the document, hidden.
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const getFigure = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });
