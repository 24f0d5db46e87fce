export { OrderPage as default } from '@/components/orders/detail/OrderPage';
