export { PriceListImportPage as default } from '@/components/import/ImportPage';
