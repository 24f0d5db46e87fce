import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import {
  Button,
  Icon,
  IconButton,
  ListRow,
  Row,
  Sheet,
  useLayout,
  type IconName,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface DocumentAction<Name extends string> {
  name: Name;
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

interface DocumentActionBarProps<Name extends string> {
  /** Every action that the page handles, most important first. */
  actions: DocumentAction<Name>[];
  allowedActions: readonly Name[];
  /** Becomes the primary button. */
  nextAction?: Name;
  /** Shown before the buttons on a tablet, such as totals. */
  summary?: ReactNode;
}

/** A page footer with the allowed actions. Those that do not fit are under "More actions". */
export function DocumentActionBar<Name extends string>({
  actions,
  allowedActions,
  nextAction,
  summary,
}: DocumentActionBarProps<Name>) {
  const { t } = useTranslation();
  const { isCompact, isExpanded, hasLargeText } = useLayout();
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const availableActions = actions.filter(({ name }) => allowedActions.includes(name));
  const sortedActions = [
    ...availableActions.filter(({ name }) => name === nextAction),
    ...availableActions.filter(({ name }) => name !== nextAction),
  ];
  const buttonCount = hasLargeText ? 1 : 2;
  const menuActions = sortedActions.slice(buttonCount);
  const isBusy = actions.some(({ isLoading }) => isLoading);

  function renderButton(action: DocumentAction<Name>) {
    const secondaryVariant = action.isDestructive ? 'dangerOutline' : 'secondary';
    return (
      <Button
        key={action.name}
        variant={action.name === nextAction ? 'primary' : secondaryVariant}
        label={action.label}
        icon={isCompact ? undefined : action.icon}
        isLoading={action.isLoading}
        disabled={!isOnline || (isBusy && !action.isLoading)}
        onPress={action.onPress}
        style={isCompact && styles.compactButton}
      />
    );
  }

  return (
    <>
      {availableActions.length > 0 && <OfflineNotice />}
      <Row justify="flex-end">
        {isExpanded && <Row flex={1}>{summary}</Row>}
        {menuActions.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('documents.moreActions')}
            disabled={!isOnline || isBusy}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
        {sortedActions.slice(0, buttonCount).reverse().map(renderButton)}
      </Row>
      {isMenuOpen && (
        <Sheet title={t('documents.moreActions')} onClose={() => setIsMenuOpen(false)}>
          <View style={styles.menu}>
            {menuActions.map(({ name, label, icon, isDestructive, onPress }) => (
              <ListRow
                key={name}
                title={label}
                accessibilityLabel={label}
                leading={<Icon name={icon} size={22} color={isDestructive ? 'red' : 'muted'} />}
                onPress={() => {
                  setIsMenuOpen(false);
                  onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactButton: { flexGrow: 1, flexShrink: 1 },
  menu: { marginHorizontal: -16 },
});
