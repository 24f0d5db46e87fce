export { NewProductPage as default } from '@/components/catalog/editor/NewProductPage';
