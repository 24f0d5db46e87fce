import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from '@/components/auth/DeleteAccountSheet';
import { Card, IconTile, ListRow } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { SignOutEverywhereDialog } from './SignOutEverywhereDialog';

type AccountOverlay = 'name' | 'password' | 'signOutEverywhere' | 'deleteAccount';

export function AccountCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [overlay, setOverlay] = useState<AccountOverlay>();
  const closeOverlay = () => setOverlay(undefined);
  return (
    <>
      <Card variant="rows" title={t('settings.account')}>
        <ListRow
          hasChevron
          title={t('settings.name.title')}
          subtitle={t('settings.name.hint')}
          leading={<IconTile icon="person-outline" tone="blue" />}
          onPress={() => setOverlay('name')}
        />
        <ListRow
          hasChevron
          title={t('settings.password.title')}
          subtitle={t('settings.password.hint')}
          leading={<IconTile icon="key-outline" tone="purple" />}
          onPress={() => setOverlay('password')}
        />
        <ListRow
          hasChevron={isOnline}
          title={t('settings.signOutEverywhere.title')}
          subtitle={t(
            isOnline ? 'settings.signOutEverywhere.hint' : 'settings.signOutEverywhere.offline',
          )}
          leading={<IconTile icon="phone-portrait-outline" tone={isOnline ? 'amber' : 'gray'} />}
          onPress={isOnline ? () => setOverlay('signOutEverywhere') : undefined}
        />
        <ListRow
          hasChevron
          title={t('auth.deleteAccount.title')}
          subtitle={t('settings.deleteAccountHint')}
          leading={<IconTile icon="trash-outline" tone="red" />}
          onPress={() => setOverlay('deleteAccount')}
        />
      </Card>
      {overlay === 'name' && <NameSheet onClose={closeOverlay} />}
      {overlay === 'password' && <PasswordSheet onClose={closeOverlay} />}
      {overlay === 'signOutEverywhere' && <SignOutEverywhereDialog onClose={closeOverlay} />}
      {overlay === 'deleteAccount' && <DeleteAccountSheet onClose={closeOverlay} />}
    </>
  );
}
