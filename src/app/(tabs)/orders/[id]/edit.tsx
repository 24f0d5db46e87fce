export { EditOrderPage as default } from '@/components/orders/editor/EditOrderPage';
