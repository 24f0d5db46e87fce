import type {
  AccountingConnection,
  ActivityEntry,
  TeamMember,
  Invitation,
  Vendor,
  VendorCatalogEntry,
  VariantOption,
  PurchaseOrder,
  Transfer,
  JournalEntry,
  Alert,
  Category,
  ImportPreview,
  Location,
  Me,
  Product,
  StockLevel,
  StockMovement,
} from '@/services/api/generated';

import { buildLocation, buildMe } from './builders';

export interface FakeRows {
  me: Me;
  locations: Location[];
  categories: Category[];
  products: Product[];
  stockLevels: StockLevel[];
  /** Newest first, by stock level id. */
  stockMovements: Record<string, StockMovement[]>;
  alerts: Alert[];
  activityEntries: ActivityEntry[];
  imports: ImportPreview[];
  members: TeamMember[];
  invitations: Invitation[];
  vendors: Vendor[];
  vendorCatalog: VendorCatalogEntry[];
  variantOptions: VariantOption[];
  orders: PurchaseOrder[];
  transfers: Transfer[];
  journalEntries: JournalEntry[];
  accountingConnection: AccountingConnection;
}

/** An owner with one location and nothing else. */
export function createDefaultRows(): FakeRows {
  const location = buildLocation();
  return {
    me: buildMe({ locationIds: [location.id] }),
    locations: [location],
    categories: [],
    products: [],
    stockLevels: [],
    stockMovements: {},
    alerts: [],
    activityEntries: [],
    imports: [],
    members: [],
    invitations: [],
    vendors: [],
    vendorCatalog: [],
    variantOptions: [],
    orders: [],
    transfers: [],
    journalEntries: [],
    accountingConnection: { isConnected: false },
  };
}
