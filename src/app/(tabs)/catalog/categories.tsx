export { CategoriesPage as default } from '@/components/catalog/categories/CategoriesPage';
