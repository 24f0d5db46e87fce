export { NewVendorPage as default } from '@/components/vendors/NewVendorPage';
