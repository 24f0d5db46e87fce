export { UsersPage as default } from '@/components/users/UsersPage';
