export { InventoryPage as default } from '@/components/inventory/InventoryPage';
