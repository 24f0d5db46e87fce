import type { Describer } from './describer';

export const describeAlert: Describer = ({ action, entityName: name }, { t }) => {
  if (action !== 'dismissed') return undefined;
  return {
    icon: 'notifications-off-outline',
    tone: 'gray',
    sentence: t('activity.alert.dismissed', { name }),
  };
};
