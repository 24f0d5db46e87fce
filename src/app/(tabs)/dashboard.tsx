export { DashboardPage as default } from '@/components/dashboard/DashboardPage';
