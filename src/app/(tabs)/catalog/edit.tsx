export { EditProductPage as default } from '@/components/catalog/editor/EditProductPage';
