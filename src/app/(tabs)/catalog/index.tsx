export { CatalogPage as default } from '@/components/catalog/CatalogPage';
