export { ReceiveOrderPage as default } from '@/components/orders/receive/ReceiveOrderPage';
