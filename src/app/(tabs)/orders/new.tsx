export { NewOrderPage as default } from '@/components/orders/editor/NewOrderPage';
