export { StockDetailPage as default } from '@/components/inventory/StockDetailPage';
