import type { IconName } from '@/components/ui';
import type { OrderAction } from '@/services/api/generated';

export const orderActionIcons: Record<OrderAction, IconName> = {
  edit: 'create-outline',
  submit: 'arrow-up-circle-outline',
  approve: 'checkmark',
  reject: 'close',
  send: 'paper-plane-outline',
  cancel: 'ban-outline',
  reschedule: 'calendar-outline',
  receive: 'download-outline',
  reconcile: 'checkmark-done',
  copy: 'copy-outline',
};
