export { AccountingPage as default } from '@/components/accounting/AccountingPage';
