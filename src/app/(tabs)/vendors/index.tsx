export { VendorsPage as default } from '@/components/vendors/VendorsPage';
