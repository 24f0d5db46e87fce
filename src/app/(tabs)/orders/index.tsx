export { OrdersPage as default } from '@/components/orders/list/OrdersPage';
