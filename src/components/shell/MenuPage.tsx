import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  Column,
  IconTile,
  ListRow,
  ScrollPage,
  StatusBadge,
  Text,
} from '@/components/ui';
import { useMember } from '@/context/SessionContext';

import { CountBadge } from './CountBadge';
import { getRoutePath, groupScreens, SETTINGS_ROUTE } from './screenTable';
import { useGrantedScreens } from './useGrantedScreens';

export function MenuPage() {
  const { t } = useTranslation();
  const { member, organization } = useMember();
  const { screens, getBadgeCount } = useGrantedScreens();
  return (
    <ScrollPage isNarrow title={t('shell.menu')} subtitle={organization.name}>
      <Card variant="rows">
        <ListRow
          hasChevron
          title={member.displayName}
          subtitle={t('shell.accountHint')}
          accessibilityLabel={t('shell.account', { name: member.displayName })}
          leading={<Avatar name={member.displayName} size={48} />}
          trailing={<StatusBadge label={t(`common.roles.${member.role}`)} tone="blue" />}
          onPress={() => router.navigate(getRoutePath(SETTINGS_ROUTE))}
        />
      </Card>
      {groupScreens(screens).map((section) => (
        <Column key={section.group} gap="sm">
          <Text variant="label" color="muted" role="heading">
            {t(`shell.groups.${section.group}`)}
          </Text>
          <Card variant="rows">
            {section.screens.map((screen) => (
              <ListRow
                key={screen.key}
                hasChevron
                title={t(`shell.screens.${screen.key}`)}
                subtitle={t(`shell.descriptions.${screen.key}`)}
                leading={<IconTile icon={screen.icon} tone={screen.tone} />}
                trailing={
                  <CountBadge count={getBadgeCount(screen)} isUrgent={screen.badge?.isUrgent} />
                }
                onPress={() => router.navigate(getRoutePath(screen.routeName))}
              />
            ))}
          </Card>
        </Column>
      ))}
    </ScrollPage>
  );
}
