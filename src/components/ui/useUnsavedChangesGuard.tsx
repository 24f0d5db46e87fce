import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { ConfirmDialog, useDiscardTexts } from './ConfirmDialog';

/**
 * Asks before the current route is removed while `isDirty`. Render `discardDialog`, and call
 * `allowLeaving` before navigating away after a save.
 */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const discardTexts = useDiscardTexts();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      {...discardTexts}
      isDestructive
      onCancel={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardDialog, allowLeaving };
}
