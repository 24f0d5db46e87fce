export { InvitePage as default } from '@/components/users/InvitePage';
