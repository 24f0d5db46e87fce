export { EditVendorPage as default } from '@/components/vendors/EditVendorPage';
