export { MenuPage as default } from '@/components/shell/MenuPage';
