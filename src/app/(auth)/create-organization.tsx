export { CreateOrganizationPage as default } from '@/components/auth/CreateOrganizationPage';
